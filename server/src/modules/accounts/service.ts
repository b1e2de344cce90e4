import type { CodeVerification, Contact, User } from '@cornerpost/contracts';
import { runTransaction, type Transaction } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { DomainError } from '../../errors';
import { eraseIdDocuments } from '../id-documents/service';
import { eraseNotices } from '../notices/service';
import { redeemOneTimeCode } from '../one-time-codes/service';
import { anonymizeRecipient, linkParcels, transferParcels } from '../recipients/service';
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

async function eraseAccount(tx: Transaction, user: UserRow, now: Date): Promise<void> {
  await assertNotLastAdmin(tx, user);
  const shipmentIds = await anonymizeRecipient(tx, user.id, listContacts(user));
  await eraseIdDocuments(tx, shipmentIds);
  await eraseNotices(tx, shipmentIds);
  await endUserSessions(tx, user.id);
  await updateUser(tx, user.id, { ...ANONYMOUS_USER, deletedAt: now });
}

export async function deleteAccount({ db, clock }: Dependencies, userId: string): Promise<void> {
  await runTransaction(db, async (tx) => eraseAccount(tx, await lockSignedInUser(tx, userId), clock.now()));
}

/** Deletes the account of whoever proves the contact. Returns false if no account holds it. */
export function deleteAccountByCode(deps: Dependencies, { contact, code }: CodeVerification): Promise<boolean> {
  return redeemOneTimeCode(deps, { contact, code, purpose: 'delete_account' }, async (tx) => {
    const user = await lockContactHolder(tx, contact);
    if (user) {
      await eraseAccount(tx, user, deps.clock.now());
    }
    return user !== undefined;
  });
}

/** Takes the contact, and the parcels sent to it, away from the account that holds it. */
async function takeOverContact(
  tx: Transaction,
  contact: Contact,
  holder: UserRow,
  userId: string,
  now: Date,
): Promise<void> {
  if (holder.roles.some((role) => role !== 'recipient')) {
    throw new DomainError('contact_in_use', 'contact belongs to a staff account');
  }
  await transferParcels(tx, contact, holder.id, userId);
  const remainingAccount = { ...holder, [contact.kind]: null };
  if (listContacts(remainingAccount).length > 0) {
    await updateUser(tx, holder.id, { [contact.kind]: null });
  } else {
    await eraseAccount(tx, remainingAccount, now);
  }
}

/** Adds a contact to the account, or replaces its contact of the same kind. */
export function addContact(deps: Dependencies, userId: string, { contact, code }: CodeVerification): Promise<User> {
  return redeemOneTimeCode(deps, { contact, code, purpose: 'add_contact' }, async (tx) => {
    const holder = await lockContactHolder(tx, contact);
    await lockSignedInUser(tx, userId);
    if (holder && holder.id !== userId) {
      await takeOverContact(tx, contact, holder, userId, deps.clock.now());
    }
    await updateUser(tx, userId, { [contact.kind]: contact.value });
    await linkParcels(tx, contact, userId);
    return getUser(tx, userId);
  });
}
