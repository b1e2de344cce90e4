import type { Point } from '@cornerpost/contracts';

/** What the map page posts to the loader in the host page. */
export type FrameMessage = { type: 'select'; point: Point } | { type: 'close' };
