import type { CodeVerification, Session } from '@cornerpost/contracts';
import type { Dependencies } from '../../dependencies';
import { redeemOneTimeCode } from '../one-time-codes/service';
import { linkParcels } from '../recipients/service';
import { createSession } from '../sessions/service';
import { getUser, lockOrCreateUser } from '../users/service';

export function signIn(deps: Dependencies, { contact, code }: CodeVerification): Promise<Session> {
  return redeemOneTimeCode(deps, { contact, code, purpose: 'sign_in' }, async (tx) => {
    const now = deps.clock.now();
    const { id: userId } = await lockOrCreateUser(tx, contact, now);
    await linkParcels(tx, contact, userId);
    return { token: await createSession(tx, userId, now), user: await getUser(tx, userId) };
  });
}
