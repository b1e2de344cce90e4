import { MedusaError } from '@medusajs/framework/utils';
import type { CornerpostService } from './modules/cornerpost/service';
import type { Point } from './modules/cornerpost/types';

/** Storefronts show these errors to the customer. */
export async function requireActivePoint(cornerpost: CornerpostService, pointId: unknown): Promise<Point> {
  if (!pointId || typeof pointId !== 'string') {
    throw new MedusaError(MedusaError.Types.INVALID_DATA, 'Choose a pickup point.');
  }
  const point = await cornerpost.findActivePoint(pointId);
  if (!point) {
    throw new MedusaError(MedusaError.Types.INVALID_DATA, 'This pickup point is not available. Choose another one.');
  }
  return point;
}
