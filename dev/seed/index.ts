import { addFullDays } from '@cornerpost/contracts';
import type { Dependencies } from '@cornerpost/server/dependencies';
import { seedNetwork, type Network } from './network';
import { createParcelActions } from './parcelActions';
import { listParcelPlans, TRAFFIC_DAYS, type ParcelAction } from './parcelPlans';

interface Step {
  daysAgo: number;
  run: () => Promise<unknown>;
}

function listParcelSteps(deps: Dependencies, network: Network, now: Date): Step[] {
  return listParcelPlans(now).flatMap((plan) => {
    const actions = createParcelActions(deps, network, plan);
    return Object.entries(plan.timeline).map(([action, daysAgo]) => ({
      daysAgo,
      run: actions[action as ParcelAction],
    }));
  });
}

/** Replays the last weeks through the real services, on a clock that moves from step to step. */
export async function seedDatabase(liveDeps: Dependencies): Promise<void> {
  console.log('Seeding the database…');
  const now = liveDeps.clock.now();
  let simulatedTime = addFullDays(now, -TRAFFIC_DAYS);
  const deps: Dependencies = { ...liveDeps, clock: { now: () => simulatedTime } };

  const steps = listParcelSteps(deps, await seedNetwork(deps), now);
  for (const { daysAgo, run } of steps.filter((step) => step.daysAgo >= 0).sort((a, b) => b.daysAgo - a.daysAgo)) {
    simulatedTime = addFullDays(now, -daysAgo);
    await run();
  }
}
