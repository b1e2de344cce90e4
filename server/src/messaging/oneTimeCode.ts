import type { Contact } from '@cornerpost/contracts';
import type { Dependencies } from '../dependencies';
import { buildCodeEmail, type CodePurpose } from './emails/codeEmail';

export type { CodePurpose };

interface OneTimeCodeMessage {
  contact: Contact;
  purpose: CodePurpose;
  code: string;
}

export async function sendOneTimeCode(
  deps: Dependencies,
  { contact, purpose, code }: OneTimeCodeMessage,
): Promise<void> {
  if (contact.kind === 'phone') {
    await deps.messenger.send({ kind: 'code', to: contact.value, code });
  } else {
    await deps.emailSender.send({ to: contact.value, ...buildCodeEmail(purpose, code) });
  }
}
