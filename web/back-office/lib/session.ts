import type { Session } from '@cornerpost/contracts';
import { ADMIN_SIGN_IN_MAX_AGE_HOURS } from '@cornerpost/contracts/admin';
import { addHours } from 'date-fns/addHours';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export interface AdminSession extends Session {
  /** Epoch milliseconds. */
  expiresAt: number;
}

export type SignOutReason = 'unauthenticated' | 'forbidden';

interface SessionState {
  session: AdminSession | null;
  /** Why the last session ended, unless the admin signed out. */
  signOutReason: SignOutReason | null;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null, signOutReason: null }), { name: 'back-office-session' }),
);

// Signing in or out in one tab does the same in the others.
window.addEventListener('storage', () => void useSessionStore.persist.rehydrate());

export function startSession(session: Session): void {
  const expiresAt = addHours(Date.now(), ADMIN_SIGN_IN_MAX_AGE_HOURS).getTime();
  useSessionStore.setState({ session: { ...session, expiresAt }, signOutReason: null });
}

export function clearSession(signOutReason: SignOutReason | null): void {
  useSessionStore.setState({ session: null, signOutReason });
}
