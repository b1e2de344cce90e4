import { isDeepStrictEqual } from 'node:util';
import type { Page } from '@cornerpost/contracts';
import type { AuditEntry, AuditQuery } from '@cornerpost/contracts/admin';
import type { Executor } from '../../db/client';
import { createPage } from '../../db/pagination';
import { serializeTimedRow } from '../../db/selections';
import { selectAuditPage } from './queries';

export { insertAuditEntry as recordAuditEntry } from './queries';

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
