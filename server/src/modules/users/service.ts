import type { Contact, NotifyChannel, ProfileUpdate, User } from '@cornerpost/contracts';
import { runTransaction, type Executor, type Transaction } from '../../db/client';
import { acquireLocks } from '../../db/locks';
import type { Dependencies } from '../../dependencies';
import { DomainError, requireFound } from '../../errors';
import {
  insertUser,
  selectUser,
  selectUserByContactForUpdate,
  selectUserForUpdate,
  updateUser,
  type UserRow,
} from './queries';

export { updateUser, type UserRow } from './queries';

const CHANNEL_BY_CONTACT_KIND: Record<Contact['kind'], NotifyChannel> = { phone: 'whatsapp', email: 'email' };

export async function getUser(db: Executor, userId: string): Promise<User> {
  return requireFound(await selectUser(db, userId), `user ${userId}`);
}

/** Locks the caller's own row. The account may have been deleted since the request was authenticated. */
export async function lockSignedInUser(tx: Transaction, userId: string): Promise<UserRow> {
  const user = await selectUserForUpdate(tx, userId);
  if (!user || user.deletedAt) {
    throw new DomainError('unauthenticated', `user ${userId} was deleted`);
  }
  return user;
}

function getContactLockName(contactValue: string): string {
  return `contact:${contactValue}`;
}

/** Keeps any account from gaining one of these contacts until the transaction ends. */
export async function lockContactsShared(tx: Transaction, contactValues: string[]): Promise<void> {
  await acquireLocks(tx, contactValues.map(getContactLockName), 'shared');
}

/** Locks the contact, whether or not an account holds it, and the account that does. */
export async function lockContactHolder(tx: Transaction, contact: Contact): Promise<UserRow | undefined> {
  await acquireLocks(tx, [getContactLockName(contact.value)]);
  return selectUserByContactForUpdate(tx, contact);
}

export async function lockOrCreateUser(tx: Transaction, contact: Contact, now: Date): Promise<UserRow> {
  return (
    (await lockContactHolder(tx, contact)) ??
    insertUser(tx, {
      [contact.kind]: contact.value,
      notifyChannel: CHANNEL_BY_CONTACT_KIND[contact.kind],
      createdAt: now,
    })
  );
}

export function updateProfile({ db }: Dependencies, userId: string, update: ProfileUpdate): Promise<User> {
  return runTransaction(db, async (tx) => {
    const { name, notifyChannel, activeRole, roles } = { ...(await lockSignedInUser(tx, userId)), ...update };
    if (!roles.includes(activeRole)) {
      throw new DomainError('forbidden', `activeRole ${activeRole} is not one of the user's roles`);
    }
    await updateUser(tx, userId, { name, notifyChannel, activeRole });
    return getUser(tx, userId);
  });
}
