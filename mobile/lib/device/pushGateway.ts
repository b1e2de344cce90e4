export interface PushMessage {
  kind: 'ready' | 'delivered';
  shipmentId: string;
}

export interface PushGateway {
  /** Resolves with the token of this device, or null when push is unavailable or denied. */
  register: () => Promise<string | null>;
  /** Returns the function that unsubscribes. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
}

/** Production has no push vendor. Notices arrive by WhatsApp or e-mail. */
export const disabledPushGateway: PushGateway = {
  register: () => Promise.resolve(null),
  onMessage: () => () => undefined,
};
