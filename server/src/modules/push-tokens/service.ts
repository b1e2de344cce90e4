import { runTransaction } from '../../db/client';
import { acquireLocks } from '../../db/locks';
import type { Dependencies } from '../../dependencies';
import { deletePushToken, upsertPushToken } from './queries';

export { selectPushDevices as listPushDevices } from './queries';

/** Moves the token to this session. The device's previous user may have signed out offline and kept a session. */
export async function savePushToken({ db }: Dependencies, sessionId: string, token: string): Promise<void> {
  await runTransaction(db, async (tx) => {
    await acquireLocks(tx, [`push-token:${token}`]);
    await deletePushToken(tx, token);
    await upsertPushToken(tx, sessionId, token);
  });
}
