import { isDeepStrictEqual } from 'node:util';
import type { Page } from '@cornerpost/contracts';
import type { AuditEntry, AuditQuery } from '@cornerpost/contracts/admin';
import type { Executor } from '../../db/client';
import { createPage } from '../../db/pagination';
import { serializeTimedRow } from '../../db/selections';
import { insertAuditEntry, selectAuditPage, type NewAuditEntry } from './queries';

/** Call it in the transaction of the audited change. */
export async function recordAuditEntry(db: Executor, entry: NewAuditEntry): Promise<void> {
  await insertAuditEntry(db, entry);
}

/** Returns the names of the fields to which `update` gives another value. */
export function listChangedFields<Resource extends object>(resource: Resource, update: Partial<Resource>): string[] {
  return Object.entries(update)
    .filter(([field, value]) => !isDeepStrictEqual(resource[field as keyof Resource], value))
    .map(([field]) => field);
}

export async function listAuditEntries(db: Executor, query: AuditQuery): Promise<Page<AuditEntry>> {
  const entries = (await selectAuditPage(db, query)).map(serializeTimedRow);
  return createPage(entries, query.limit);
}
