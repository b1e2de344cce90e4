import type { Contact, Session } from '@cornerpost/contracts';
import { requestData } from '@/lib/httpClient';

export function requestSignInCode(contact: Contact): Promise<void> {
  return requestData({ method: 'POST', url: '/auth/code', data: { contact: contact.value } });
}

export function verifySignInCode(contact: Contact, code: string): Promise<Session> {
  return requestData({ method: 'POST', url: '/auth/verify', data: { contact: contact.value, code } });
}

export function revokeSession(): Promise<void> {
  return requestData({ method: 'POST', url: '/auth/sign-out' });
}
