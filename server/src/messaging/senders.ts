export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  send(email: Email): Promise<void>;
}

export interface PhoneMessage {
  kind: 'code';
  to: string;
  code: string;
}

/** Sends messages to phone numbers. */
export interface Messenger {
  send(message: PhoneMessage): Promise<void>;
}
