import type { CodeVerification, Contact, User } from '@cornerpost/contracts';
import { runTransaction, type Transaction } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { DomainError } from '../../errors';
import { eraseIdDocuments } from '../id-documents/service';
import { eraseNotices } from '../notices/service';
import { eraseOneTimeCodes, redeemOneTimeCode } from '../one-time-codes/service';
import { anonymizeRecipient, linkParcels, transferAllParcels, transferContactParcels } from '../recipients/service';
import { assertNotLastAdmin } from '../roles/service';
import { endUserSessions } from '../sessions/service';
import { getUser, lockContactHolder, lockSignedInUser, updateUser, type UserRow } from '../users/service';

const ANONYMOUS_USER: Partial<UserRow> = {
  name: '',
  phone: null,
  email: null,
  roles: ['recipient'],
  activeRole: 'recipient',
  pointId: null,
  merchantId: null,
};

function listContacts({ email, phone }: UserRow): Contact[] {
  const contacts = [
    { kind: 'email', value: email },
    { kind: 'phone', value: phone },
  ];
  return contacts.filter((contact): contact is Contact => contact.value !== null);
}

async function eraseAccount(deps: Dependencies, tx: Transaction, user: UserRow): Promise<void> {
  await assertNotLastAdmin(tx, user);
  const shipmentIds = await anonymizeRecipient(tx, user.id, listContacts(user));
  await eraseIdDocuments(tx, shipmentIds);
  await eraseNotices(tx, shipmentIds);
  for (const contact of listContacts(user)) {
    await eraseOneTimeCodes(deps, tx, contact);
  }
  await endUserSessions(tx, user.id);
  await updateUser(tx, user.id, { ...ANONYMOUS_USER, deletedAt: deps.clock.now() });
}

export async function deleteAccount(deps: Dependencies, userId: string): Promise<void> {
  await runTransaction(deps.db, async (tx) => eraseAccount(deps, tx, await lockSignedInUser(tx, userId)));
}

/** Deletes the account of whoever proves the contact. Returns false if no account holds it. */
export function deleteAccountByCode(deps: Dependencies, { contact, code }: CodeVerification): Promise<boolean> {
  return redeemOneTimeCode(deps, { contact, code, purpose: 'delete_account' }, async (tx) => {
    const user = await lockContactHolder(tx, contact);
    if (user) {
      await eraseAccount(deps, tx, user);
    }
    return user !== undefined;
  });
}

/** Takes the contact, and the parcels sent to it, away from the account that holds it. */
async function takeOverContact(
  deps: Dependencies,
  tx: Transaction,
  contact: Contact,
  holder: UserRow,
  userId: string,
): Promise<void> {
  if (holder.roles.some((role) => role !== 'recipient')) {
    throw new DomainError('contact_in_use', 'contact belongs to a staff account');
  }
  const remainingAccount = { ...holder, [contact.kind]: null };
  if (listContacts(remainingAccount).length > 0) {
    await transferContactParcels(tx, contact, remainingAccount, userId);
    await updateUser(tx, holder.id, { [contact.kind]: null });
  } else {
    // The erasure would otherwise anonymize the parcels sent to the holder's former contacts.
    await transferAllParcels(tx, holder.id, userId);
    await eraseAccount(deps, tx, remainingAccount);
  }
}

/** Adds a contact to the account, or replaces its contact of the same kind. */
export function addContact(deps: Dependencies, userId: string, { contact, code }: CodeVerification): Promise<User> {
  return redeemOneTimeCode(deps, { contact, code, purpose: 'add_contact' }, async (tx) => {
    const holder = await lockContactHolder(tx, contact);
    await lockSignedInUser(tx, userId);
    if (holder && holder.id !== userId) {
      await takeOverContact(deps, tx, contact, holder, userId);
    }
    await updateUser(tx, userId, { [contact.kind]: contact.value });
    await linkParcels(tx, contact, userId);
    return getUser(tx, userId);
  });
}
