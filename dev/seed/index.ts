import type { Dependencies } from '@cornerpost/server/dependencies';
import { queueDueReminders } from '@cornerpost/server/modules/reminders/service';
import { toBusinessTime } from './businessTime';
import { seedNetwork, type Network } from './network';
import { sendQueuedNoticesSilently } from './notices';
import { createParcelActions } from './parcelActions';
import { listParcelPlans, TRAFFIC_DAYS, type ParcelAction } from './parcelPlans';

interface Step {
  daysAgo: number;
  run: () => Promise<unknown>;
}

function listParcelSteps(deps: Dependencies, network: Network): Step[] {
  return listParcelPlans().flatMap((plan) => {
    const actions = createParcelActions(deps, network, plan);
    return Object.entries(plan.timeline).map(([action, daysAgo]) => ({
      daysAgo,
      run: actions[action as ParcelAction],
    }));
  });
}

/** Two runs a day. The last one leaves no reminder due when the job runner starts. */
function listReminderSteps(deps: Dependencies): Step[] {
  return Array.from({ length: TRAFFIC_DAYS * 2 }, (_, index) => ({
    daysAgo: index / 2,
    run: () => queueDueReminders(deps),
  }));
}

/** Replays the last weeks through the real services, on a clock that moves from step to step. */
export async function seedDatabase(liveDeps: Dependencies): Promise<void> {
  console.log('Seeding the database…');
  const now = liveDeps.clock.now();
  let simulatedTime = toBusinessTime(TRAFFIC_DAYS, now);
  const deps: Dependencies = {
    ...liveDeps,
    clock: { now: () => simulatedTime },
    logger: liveDeps.logger.child({}, { level: 'error' }),
  };

  const steps = [...listParcelSteps(deps, await seedNetwork(deps)), ...listReminderSteps(deps)];
  for (const { daysAgo, run } of steps.filter((step) => step.daysAgo >= 0).sort((a, b) => b.daysAgo - a.daysAgo)) {
    simulatedTime = toBusinessTime(daysAgo, now);
    await run();
    await sendQueuedNoticesSilently(deps);
  }
}
