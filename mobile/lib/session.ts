import type { Session, User } from '@cornerpost/contracts';
import { PROFILE_QUERY_KEY, queryClient } from './queryClient';
import { loadQueryEntries, removeUnpinnedQueryEntries, unloadQueryEntries } from './queryStorage';
import { listUserKeys, removeUserValues } from './userStorage';
import { resetUserStores, restoreUserStores } from '@/store/createUserStore';
import { TAB_ROLES, useSessionStore, useSignOutStore, type SignOutReason } from '@/store/session';
import { showSnackbar } from '@/store/snackbar';

export async function restoreUserData(): Promise<void> {
  await Promise.allSettled([restoreUserStores(), loadQueryEntries()]);
}

/** Clears memory synchronously, and resolves once storage is cleared too. */
export async function clearUserData(): Promise<void> {
  resetUserStores();
  unloadQueryEntries();
  queryClient.clear();
  await removeUserValues(await listUserKeys());
}

export async function startSession(session: Session): Promise<void> {
  // A damaged session entry signs its user out without removing their cached data.
  await clearUserData();
  const { roles, activeRole } = session.user;
  const lastRole = TAB_ROLES.find((role) => role === activeRole && roles.includes(role));
  await useSessionStore.saveState({ session, activeRole: lastRole ?? 'recipient' });
}

export async function endSession(reason: SignOutReason): Promise<void> {
  const storageCleared = clearUserData();
  useSignOutStore.setState({ reason });
  await storageCleared;
}

/** Removes the lists of a point or merchant. The user's own parcels are pinned and stay. */
function removeStaffData(): void {
  removeUnpinnedQueryEntries();
  queryClient.removeQueries({ predicate: ({ meta, queryKey }) => !meta?.isPinned && queryKey !== PROFILE_QUERY_KEY });
}

/** Stores the server's current view of the user, and leaves the active role if it was revoked. */
export function updateSessionUser(user: User): void {
  const { session, activeRole } = useSessionStore.getState();
  if (session?.user.id !== user.id) {
    return;
  }
  if (user.pointId !== session.user.pointId || user.merchantId !== session.user.merchantId) {
    removeStaffData();
  }
  const isRoleRevoked = !user.roles.includes(activeRole);
  if (isRoleRevoked) {
    showSnackbar(`You no longer have ${activeRole} access`, 'info');
  }
  void useSessionStore.saveState({
    session: { ...session, user },
    activeRole: isRoleRevoked ? 'recipient' : activeRole,
  });
}
