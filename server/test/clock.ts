import { milliseconds } from 'date-fns/milliseconds';

/** A clock that moves only when a test moves it. */
export function createTestClock(startTime) {
  let time = new Date(startTime).getTime();
  return {
    now: () => new Date(time),
    set(instant) {
      time = new Date(instant).getTime();
    },
    /** `duration` is a date-fns duration, such as `{minutes: 10}`. */
    advance(duration) {
      time += milliseconds(duration);
    },
  };
}
