import type { Contact, ProfileUpdate, User } from '@cornerpost/contracts';
import { requestData } from '@/lib/httpClient';

export function fetchProfile(signal: AbortSignal): Promise<User> {
  return requestData({ method: 'GET', url: '/me', signal });
}

export function updateProfile(update: ProfileUpdate): Promise<User> {
  return requestData({ method: 'PATCH', url: '/me', data: update });
}

export function deleteAccount(): Promise<void> {
  return requestData({ method: 'DELETE', url: '/me' });
}

export function requestContactCode(contact: Contact): Promise<void> {
  return requestData({ method: 'POST', url: '/me/contacts/code', data: { contact: contact.value } });
}

export function verifyContactCode(contact: Contact, code: string): Promise<User> {
  return requestData({ method: 'POST', url: '/me/contacts/verify', data: { contact: contact.value, code } });
}

export function savePushToken(token: string): Promise<void> {
  return requestData({ method: 'PUT', url: '/me/push-token', data: { token } });
}
