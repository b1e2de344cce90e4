import type { Contact } from '@cornerpost/contracts';
import type { Dependencies } from '../dependencies';

export type CodePurpose = 'sign_in' | 'add_contact' | 'delete_account';

interface OneTimeCodeMessage {
  contact: Contact;
  purpose: CodePurpose;
  code: string;
}

export async function sendOneTimeCode(deps: Dependencies, { contact, code }: OneTimeCodeMessage): Promise<void> {
  if (contact.kind === 'phone') {
    await deps.messenger.send({ kind: 'code', to: contact.value, code });
  } else {
    await deps.emailSender.send({ to: contact.value, subject: 'Your Cornerpost code', text: `Your code is ${code}.` });
  }
}
