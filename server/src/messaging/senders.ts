import type { NoticeKind, Point } from '@cornerpost/contracts';

/** A failed send. Its message is stored and shown to admins, so it never quotes an address or a provider's text. */
export class SendError extends Error {
  constructor(
    /** The provider's code, as in "SMTP 550" or "WhatsApp 131026". */
    readonly code: string,
    reason: string,
    /** True when no retry can succeed. */
    readonly isPermanent = false,
  ) {
    super(`${code}: ${reason}`);
  }
}

interface ParcelFacts {
  trackingNo: string;
  merchantName: string;
  point: Point;
}

export interface PickupNoticeContent extends ParcelFacts {
  kind: Exclude<NoticeKind, 'delivered'>;
  requireId: boolean;
  pickupDeadline: Date;
  pickupToken: string;
}

export interface DeliveredNoticeContent extends ParcelFacts {
  kind: 'delivered';
}

/** What a notice says, on any channel. It never holds the pickup code. */
export type NoticeContent = PickupNoticeContent | DeliveredNoticeContent;

export interface EmailContent {
  subject: string;
  text: string;
  html: string;
}

export interface EmailSender {
  send(email: EmailContent & { to: string }): Promise<void>;
}

export type PhoneMessage = { to: string } & (NoticeContent | { kind: 'code'; code: string });

/** Sends messages to phone numbers. */
export interface Messenger {
  /** Resolves to the id by which the provider's status reports name the message. */
  send(message: PhoneMessage): Promise<string>;
}

export interface PushMessage {
  deviceToken: string;
  kind: NoticeKind;
  shipmentId: string;
  title: string;
  body: string;
}

export interface PushSender {
  send(message: PushMessage): Promise<void>;
}

/** A one-time code is sent inside a request, which the app abandons after 10 seconds. */
export const SEND_TIMEOUT_MS = 8000;
