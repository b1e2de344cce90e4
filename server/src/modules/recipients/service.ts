import type { Contact } from '@cornerpost/contracts';
import type { Transaction } from '../../db/client';
import { DomainError } from '../../errors';
import { listChangedFields } from '../audit/service';
import { lockContactsShared } from '../users/service';
import {
  clearRecipient,
  clearRecipientContact,
  linkParcels,
  selectContactHoldersForShare,
  selectRecipient,
  updateRecipient,
  type RecipientContacts,
} from './queries';

export { linkParcels, transferAllParcels, transferContactParcels } from './queries';

/** Finds the account to which a shipment links. The e-mail takes precedence over the phone number. */
export async function findRecipientUserId(tx: Transaction, contacts: RecipientContacts): Promise<string | null> {
  // Without this lock, a concurrent first sign-in and this transaction would each miss the other's new row.
  await lockContactsShared(
    tx,
    [contacts.recipientEmail, contacts.recipientPhone].filter((value) => value !== null),
  );
  const holders = await selectContactHoldersForShare(tx, contacts);
  const emailHolder = holders.find(({ email }) => email === contacts.recipientEmail);
  return (emailHolder ?? holders[0])?.id ?? null;
}

function keepsEveryContact(previous: RecipientContacts, next: RecipientContacts): boolean {
  return (
    (previous.recipientEmail === null || previous.recipientEmail === next.recipientEmail) &&
    (previous.recipientPhone === null || previous.recipientPhone === next.recipientPhone)
  );
}

/** Gives a locked shipment other contacts and links it by them. Returns the names of the fields that changed. */
export async function replaceRecipientContacts(
  tx: Transaction,
  shipmentId: string,
  contacts: RecipientContacts,
): Promise<string[]> {
  const recipient = await selectRecipient(tx, shipmentId);
  if (recipient.recipientName === null) {
    throw new DomainError('recipient_unreachable', `The recipient of shipment ${shipmentId} deleted their account`);
  }
  const changedFields = listChangedFields(recipient, contacts);
  if (changedFields.length > 0) {
    // The linked account may have replaced the contact by which it got the shipment.
    const retainedUserId = keepsEveryContact(recipient, contacts) ? recipient.recipientUserId : null;
    const recipientUserId = (await findRecipientUserId(tx, contacts)) ?? retainedUserId;
    await updateRecipient(tx, shipmentId, { ...contacts, recipientUserId });
  }
  return changedFields;
}

/** Removes the user's name and contacts from every shipment. Returns the ids of the user's own shipments. */
export async function anonymizeRecipient(tx: Transaction, userId: string, contacts: Contact[]): Promise<string[]> {
  for (const contact of contacts) {
    // An account that an admin created has unlinked parcels until its first sign-in.
    await linkParcels(tx, contact, userId);
    // A shipment with two contacts can hold this one and belong to another account.
    await clearRecipientContact(tx, contact);
  }
  return clearRecipient(tx, userId);
}
