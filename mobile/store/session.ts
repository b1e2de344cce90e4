import { sessionSchema, type User } from '@cornerpost/contracts';
import { z } from 'zod';
import { createPersistedUserStore, createUserStore } from './createUserStore';

/** The roles that have tabs. Admins work in the back office. */
export const TAB_ROLES = ['recipient', 'operator', 'merchant'] as const;
export type TabRole = (typeof TAB_ROLES)[number];

export type SignOutReason = 'requested' | 'expired' | 'deleted';

// activeRole is kept beside user.activeRole so that switching works offline.
export const useSessionStore = createPersistedUserStore(
  'session',
  z.object({ session: sessionSchema.nullable(), activeRole: z.enum(TAB_ROLES) }),
  { session: null, activeRole: 'recipient' },
);

export const useSignOutStore = createUserStore<{ reason: SignOutReason | null }>({ reason: null });

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

/** Returns undefined when nobody is signed in. */
export function useUser(): User | undefined {
  return useSessionStore((state) => state.session?.user);
}

/** Returns null when nobody is signed in. */
export function useActiveRole(): TabRole | null {
  return useSessionStore((state) => state.session && state.activeRole);
}
