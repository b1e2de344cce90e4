export function formatAddress({ address, city }: { address: string; city: string }): string {
  return `${address}, ${city}`;
}
