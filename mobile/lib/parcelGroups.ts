import { isFinalStatus, isOnTheWay, type Parcel } from '@cornerpost/contracts';

export interface ParcelGroups {
  /** Earliest deadline first. */
  ready: Parcel[];
  onTheWay: Parcel[];
  /** Collected, cancelled and returned parcels. */
  finished: Parcel[];
}

export function getLastEventTime(parcel: Parcel): number {
  return Math.max(0, ...parcel.events.map(({ at }) => Date.parse(at)));
}

export function groupParcels(parcels: Parcel[]): ParcelGroups {
  const newestFirst = [...parcels].sort((a, b) => getLastEventTime(b) - getLastEventTime(a));
  return {
    ready: newestFirst.filter(({ status }) => status === 'ready').reverse(),
    onTheWay: newestFirst.filter(({ status }) => isOnTheWay(status)),
    finished: newestFirst.filter(({ status }) => isFinalStatus(status)),
  };
}
