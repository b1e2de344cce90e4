import type { Contact } from '@cornerpost/contracts';
import { router } from 'expo-router';

export function openContactForm(kind: Contact['kind']): void {
  router.navigate({ pathname: '/contact', params: { kind } });
}
