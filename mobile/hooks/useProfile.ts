import type { ProfileUpdate, User } from '@cornerpost/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useWrite, type Write } from './useWrite';
import { revokeSession } from '@/apis/auth';
import { deleteAccount, fetchProfile, updateProfile } from '@/apis/profile';
import { PROFILE_QUERY_KEY } from '@/lib/queryClient';
import { hasErrorCode } from '@/lib/requestError';
import { endSession, updateSessionUser } from '@/lib/session';
import { useSessionStore, type TabRole } from '@/store/session';

/** Refreshes the stored user at start, on reconnection and on return to the foreground. */
export function useProfileSync(): UseQueryResult<User> {
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const user = await fetchProfile(signal);
      updateSessionUser(user);
      return user;
    },
  });
}

export function useProfileUpdate(callbacks: {
  onSuccess?: () => void;
  onError?: (error: Error) => void;
}): Write<ProfileUpdate, void> {
  return useWrite({
    send: async (update: ProfileUpdate) => updateSessionUser(await updateProfile(update)),
    invalidates: [PROFILE_QUERY_KEY],
    ...callbacks,
  });
}

export function useAccountDeletion(): Write {
  const hasUnansweredAttemptRef = useRef(false);

  async function sendDeletion(): Promise<void> {
    try {
      await deleteAccount();
    } catch (error) {
      hasUnansweredAttemptRef.current ||= hasErrorCode(error, 'no_response');
      const wasDeletedByEarlierAttempt = hasUnansweredAttemptRef.current && hasErrorCode(error, 'unauthenticated');
      if (!wasDeletedByEarlierAttempt) {
        throw error;
      }
    }
  }

  return useWrite({ send: sendDeletion, onSuccess: () => endSession('deleted') });
}

/** Works offline: the server's copy only selects the role of the next sign-in. */
export async function switchRole(activeRole: TabRole): Promise<void> {
  await Promise.allSettled([useSessionStore.saveState({ activeRole }), updateProfile({ activeRole })]);
}

/** Works offline: the token is erased from the device whether or not the server revokes it. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([revokeSession(), endSession('requested')]);
}
