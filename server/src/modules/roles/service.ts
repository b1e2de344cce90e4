import { ROLES, type Contact, type Role, type User } from '@cornerpost/contracts';
import type { RoleAssignment } from '@cornerpost/contracts/admin';
import { runTransaction, type Transaction } from '../../db/client';
import { acquireLocks } from '../../db/locks';
import type { Dependencies } from '../../dependencies';
import { DomainError } from '../../errors';
import { recordAuditEntry } from '../audit/service';
import { getMerchant } from '../merchants/service';
import { getPoint } from '../points/service';
import { getUser, lockOrCreateUser, updateUser, type UserRow } from '../users/service';
import { countAdmins } from './queries';

/** Adds the recipient role, which everyone has, and removes duplicates. */
function normalizeRoles(roles: Role[]): Role[] {
  return ROLES.filter((role) => role === 'recipient' || roles.includes(role));
}

/** A newly granted staff role becomes active, so that new staff land on their own tabs. */
function chooseActiveRole(user: UserRow, roles: Role[]): Role {
  const newStaffRole = roles.find((role) => role !== 'admin' && !user.roles.includes(role));
  const keepsActiveRole = user.activeRole !== 'recipient' && roles.includes(user.activeRole);
  return keepsActiveRole ? user.activeRole : (newStaffRole ?? 'recipient');
}

/** Call it before `user` loses their roles. The lock keeps two admins from removing each other at once. */
export async function assertNotLastAdmin(tx: Transaction, user: UserRow): Promise<void> {
  if (!user.roles.includes('admin')) {
    return;
  }
  await acquireLocks(tx, ['admin-role']);
  if ((await countAdmins(tx)) === 1) {
    throw new DomainError('last_admin', `user ${user.id} is the only admin`);
  }
}

export function assignRoles(
  { db, clock }: Dependencies,
  actorUserId: string,
  assignment: RoleAssignment,
): Promise<User> {
  return runTransaction(db, async (tx) => {
    const roles = normalizeRoles(assignment.roles);
    const point = roles.includes('operator') && assignment.pointId ? await getPoint(tx, assignment.pointId) : null;
    const merchant =
      roles.includes('merchant') && assignment.merchantId ? await getMerchant(tx, assignment.merchantId) : null;
    const at = clock.now();
    const user = await lockOrCreateUser(tx, assignment.contact, at);
    if (!roles.includes('admin')) {
      await assertNotLastAdmin(tx, user);
    }

    const details = { roles, pointId: point?.id ?? null, merchantId: merchant?.id ?? null };
    await updateUser(tx, user.id, { ...details, activeRole: chooseActiveRole(user, roles) });
    await recordAuditEntry(tx, { action: 'user.roles_assigned', actorUserId, targetId: user.id, details, at });
    return getUser(tx, user.id);
  });
}

/** Adds the admin role from the command line, where no admin is signed in. Returns the user's id. */
export function grantAdminRole({ db, clock }: Pick<Dependencies, 'db' | 'clock'>, contact: Contact): Promise<string> {
  return runTransaction(db, async (tx) => {
    const at = clock.now();
    const user = await lockOrCreateUser(tx, contact, at);
    const roles = normalizeRoles([...user.roles, 'admin']);
    await updateUser(tx, user.id, { roles });
    await recordAuditEntry(tx, { action: 'user.roles_assigned', targetId: user.id, details: { roles }, at });
    return user.id;
  });
}
