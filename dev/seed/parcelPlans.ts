import type { Size } from '@cornerpost/contracts';
import { TEST_LOGINS } from './logins';
import { buildPerson, UNREACHABLE_PERSON, type Person } from './people';
import { pickCyclically } from './pickCyclically';
import { SHOPS } from './shops';

export const TRAFFIC_DAYS = 36;

export type ParcelAction = 'create' | 'dispatch' | 'cancel' | 'receive' | 'lock' | 'handOver' | 'return';

/** How many days ago each action happened. An action with a negative value has not happened yet. */
type Timeline = Partial<Record<ParcelAction, number>>;

export interface ParcelPlan {
  timeline: Timeline;
  recipient: Person;
  pointIndex: number;
  merchantIndex: number;
  orderRef: string;
  size: Size;
  requireId: boolean;
}

type PartialPlan = Partial<ParcelPlan> & Pick<ParcelPlan, 'timeline'>;

const { recipient, phoneRecipient, allRoles } = TEST_LOGINS;

/** The parcels that the test logins see, at the first point unless stated. */
const FEATURED_PLANS: PartialPlan[] = [
  { recipient, merchantIndex: 0, requireId: true, timeline: { create: 2.2, dispatch: 1.3, receive: 0.6 } },
  { recipient, merchantIndex: 2, pointIndex: 1, timeline: { create: 4.2, dispatch: 3.1, receive: 2.8 } },
  { recipient, merchantIndex: 1, size: 'M', timeline: { create: 1.9, dispatch: 0.9 } },
  { recipient, merchantIndex: 0, size: 'M', timeline: { create: 0.3 } },
  { recipient, merchantIndex: 2, pointIndex: 1, timeline: { create: 8.8, dispatch: 7.2, receive: 6.6, handOver: 4.8 } },
  { recipient, merchantIndex: 0, timeline: { create: 24.7, dispatch: 23.9, receive: 22.8, handOver: 21.1 } },
  { recipient, merchantIndex: 0, timeline: { create: 10.8, cancel: 9.9 } },
  { recipient, merchantIndex: 1, timeline: { create: 33.1, dispatch: 32.7, receive: 31.6, return: 16.8 } },
  { recipient: phoneRecipient, timeline: { create: 3.2, dispatch: 2.2, receive: 1.9 } },
  { recipient: allRoles, timeline: { create: 3.1, dispatch: 2.1, receive: 1.1 } },
  { recipient: UNREACHABLE_PERSON, timeline: { create: 4.1, dispatch: 3.7, receive: 2.1 } },
  // Due for return, nearly due, and locked by wrong codes.
  { timeline: { create: 17.8, dispatch: 16.8, receive: 15.1 } },
  { timeline: { create: 14.7, dispatch: 13.7, receive: 12.1 } },
  { timeline: { create: 7.9, dispatch: 6.2, receive: 5.1, lock: 1.2 } },
  // Today's history.
  { requireId: true, timeline: { create: 5.9, dispatch: 4.2, receive: 3.8, handOver: 0.1 } },
  { timeline: { create: 4.7, dispatch: 3.9, receive: 1.9, handOver: 0.4 } },
  { timeline: { create: 18.1, dispatch: 17.9, receive: 16.1, return: 0.8 } },
  { timeline: { create: 2.2, dispatch: 1.8, receive: 0.62 } },
];

function buildTrafficTimeline(create: number, index: number): Timeline {
  if (index % 29 === 0) {
    return { create, cancel: create - 0.1 };
  }
  const receive = create - pickCyclically([1, 2, 1.1, 2.9], index);
  const arrival = { create, dispatch: create - 0.2, receive };
  return index % 23 === 0
    ? { ...arrival, return: receive - 15 }
    : { ...arrival, handOver: receive - pickCyclically([0.1, 1, 0.2, 2, 0.9, 4, 1.1], index) };
}

/** A growing number of parcels a day across the network. The test operators' two points get a fifth of them. */
function listTrafficPlans(): PartialPlan[] {
  const creationTimes = Array.from({ length: TRAFFIC_DAYS }, (_, day) => {
    const parcelCount = pickCyclically([8, 10, 7, 9, 6, 3, 2], day) + Math.floor(day / 7);
    return Array.from({ length: parcelCount }, (_, index) => TRAFFIC_DAYS - day - 1 + (index + 0.5) / parcelCount);
  }).flat();
  return creationTimes.map((create, index) => ({
    timeline: buildTrafficTimeline(create, index),
    pointIndex: index % 10 < 2 ? index % 10 : (index * 7 + Math.floor(index / 10)) % SHOPS.length,
    requireId: index % 31 === 0,
  }));
}

export function listParcelPlans(): ParcelPlan[] {
  return [...listTrafficPlans(), ...FEATURED_PLANS].map((plan, index) => ({
    recipient: buildPerson(index),
    pointIndex: 0,
    merchantIndex: pickCyclically([0, 1, 0, 2, 1, 0, 2], index),
    orderRef: `#${1001 + index}`,
    size: pickCyclically<Size>(['M', 'S', 'M', 'S', 'M', 'M', 'L', 'S', 'M'], index),
    requireId: false,
    ...plan,
  }));
}
