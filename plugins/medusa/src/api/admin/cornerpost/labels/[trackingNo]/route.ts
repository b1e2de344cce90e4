import type { AuthenticatedMedusaRequest, MedusaResponse } from '@medusajs/framework/http';
import { CORNERPOST_MODULE } from '../../../../../modules/cornerpost';
import type { CornerpostService } from '../../../../../modules/cornerpost/service';

/** Medusa admits only signed-in staff to routes under /admin. */
export async function GET(request: AuthenticatedMedusaRequest, response: MedusaResponse): Promise<void> {
  const cornerpost = request.scope.resolve<CornerpostService>(CORNERPOST_MODULE);
  const pdf = await cornerpost.downloadLabel(String(request.params.trackingNo));
  // The label names the customer, and a proxy may cache a response that only a cookie protects.
  response.set('Cache-Control', 'no-store').type('application/pdf').send(pdf);
}
