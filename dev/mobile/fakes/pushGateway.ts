import type { PushGateway, PushMessage } from '@/lib/device/pushGateway';

const POLL_INTERVAL_MS = 2000;

/** Polls the dev server, which hands out each push notice for a device token once. */
export function createPollingPushGateway(apiUrl: string): PushGateway {
  const deviceToken = `dev-${Math.random().toString(36).slice(2)}`;

  async function fetchMessages(): Promise<PushMessage[]> {
    const response = await fetch(`${apiUrl}/dev/push/${deviceToken}`);
    return response.ok ? ((await response.json()) as { items: PushMessage[] }).items : [];
  }

  return {
    register: () => Promise.resolve(deviceToken),
    onMessage(listener) {
      const timer = setInterval(() => {
        // A poll fails while the device is offline, and a later one delivers the messages.
        void fetchMessages()
          .catch(() => [])
          .then((messages) => messages.forEach(listener));
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
