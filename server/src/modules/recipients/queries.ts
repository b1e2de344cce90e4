import type { Contact } from '@cornerpost/contracts';
import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { shipments, users } from '../../db/schema';
import { bindParameter, getOnlyRow, prepareStatement } from '../../db/statements';

export interface RecipientContacts {
  recipientEmail: string | null;
  recipientPhone: string | null;
}

const COLUMN_BY_CONTACT_KIND = { email: 'recipientEmail', phone: 'recipientPhone' } as const;

function matchContact(contact: Contact): SQL {
  return eq(shipments[COLUMN_BY_CONTACT_KIND[contact.kind]], contact.value);
}

const selectContactHoldersStatement = prepareStatement('select_contact_holders', (db) =>
  db
    .select({ id: users.id, email: users.email })
    .from(users)
    .where(or(eq(users.email, bindParameter('recipientEmail')), eq(users.phone, bindParameter('recipientPhone'))))
    .for('key share'),
);

/** The row lock makes a concurrent account deletion either wait or be seen. */
export function selectContactHoldersForShare(
  tx: Transaction,
  contacts: RecipientContacts,
): Promise<{ id: string; email: string | null }[]> {
  return selectContactHoldersStatement(tx, contacts);
}

async function updateRecipientUser(
  tx: Transaction,
  recipientUserId: string,
  condition: SQL | undefined,
): Promise<void> {
  await tx.update(shipments).set({ recipientUserId }).where(condition);
}

/** Links the shipments sent to a verified contact, except those that already belong to an account. */
export async function linkParcels(tx: Transaction, contact: Contact, userId: string): Promise<void> {
  await updateRecipientUser(tx, userId, and(matchContact(contact), isNull(shipments.recipientUserId)));
}

/** Moves the shipments sent to `contact`, except those also sent to `fromUser.email`, which takes precedence. */
export async function transferContactParcels(
  tx: Transaction,
  contact: Contact,
  fromUser: { id: string; email: string | null },
  toUserId: string,
): Promise<void> {
  const hasOtherEmail = fromUser.email
    ? sql`${shipments.recipientEmail} is distinct from ${fromUser.email}`
    : undefined;
  await updateRecipientUser(
    tx,
    toUserId,
    and(eq(shipments.recipientUserId, fromUser.id), matchContact(contact), hasOtherEmail),
  );
}

export async function transferAllParcels(tx: Transaction, fromUserId: string, toUserId: string): Promise<void> {
  await updateRecipientUser(tx, toUserId, eq(shipments.recipientUserId, fromUserId));
}

export async function selectRecipient(
  tx: Transaction,
  shipmentId: string,
): Promise<RecipientContacts & { recipientName: string | null; recipientUserId: string | null }> {
  const { recipientName, recipientEmail, recipientPhone, recipientUserId } = shipments;
  return getOnlyRow(
    await tx
      .select({ recipientName, recipientEmail, recipientPhone, recipientUserId })
      .from(shipments)
      .where(eq(shipments.id, shipmentId)),
  );
}

export async function updateRecipient(
  tx: Transaction,
  shipmentId: string,
  recipient: RecipientContacts & { recipientUserId: string | null },
): Promise<void> {
  await tx.update(shipments).set(recipient).where(eq(shipments.id, shipmentId));
}

export async function clearRecipient(tx: Transaction, userId: string): Promise<string[]> {
  const rows = await tx
    .update(shipments)
    .set({ recipientName: null, recipientEmail: null, recipientPhone: null, recipientUserId: null })
    .where(eq(shipments.recipientUserId, userId))
    .returning({ id: shipments.id });
  return rows.map(({ id }) => id);
}

export async function clearRecipientContact(tx: Transaction, contact: Contact): Promise<void> {
  await tx
    .update(shipments)
    .set({ [COLUMN_BY_CONTACT_KIND[contact.kind]]: null })
    .where(matchContact(contact));
}
