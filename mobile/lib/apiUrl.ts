/** Returns the address without trailing slashes. Throws unless it is https, because every request carries the token. */
export function parseApiUrl(value: unknown): string {
  if (typeof value !== 'string' || !/^https:\/\/[^\s/]\S*$/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address at build time, received ${JSON.stringify(value)}`);
  }
  return value.replace(/\/+$/, '');
}
