import type { Contact } from '@cornerpost/contracts';
import { and, eq, isNull, or, type SQL } from 'drizzle-orm';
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

/** Moves the shipments sent to `contact` from one user, or from none, to another. */
export async function updateRecipientUser(
  tx: Transaction,
  contact: Contact,
  { fromUserId, toUserId }: { fromUserId: string | null; toUserId: string },
): Promise<void> {
  const isLinkedToSource = fromUserId ? eq(shipments.recipientUserId, fromUserId) : isNull(shipments.recipientUserId);
  await tx
    .update(shipments)
    .set({ recipientUserId: toUserId })
    .where(and(matchContact(contact), isLinkedToSource));
}

export async function selectRecipient(
  tx: Transaction,
  shipmentId: string,
): Promise<RecipientContacts & { recipientName: string | null }> {
  const { recipientName, recipientEmail, recipientPhone } = shipments;
  return getOnlyRow(
    await tx
      .select({ recipientName, recipientEmail, recipientPhone })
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
