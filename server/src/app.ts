import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Dependencies } from './dependencies';
import { DomainError } from './errors';
import type { AppEnv } from './http/context';
import { sendErrorResponse } from './http/errorResponse';
import { serveOpenApiDocument } from './http/openApi';
import { createRouter } from './http/router';
import { createRequestContext, type RequestObserver } from './middleware/requestContext';
import { requireForwardedHttps, setSecurityHeaders } from './middleware/security';
import { accountRoutes } from './modules/accounts/routes';
import { apiKeyRoutes } from './modules/api-keys/routes';
import { auditRoutes } from './modules/audit/routes';
import { authRoutes } from './modules/auth/routes';
import { contactCorrectionRoutes } from './modules/contact-corrections/routes';
import { handoverRoutes } from './modules/handovers/routes';
import { healthRoutes } from './modules/health/routes';
import { historyRoutes } from './modules/history/routes';
import { idDocumentRoutes } from './modules/id-documents/routes';
import { inventoryRoutes } from './modules/inventory/routes';
import { labelRoutes } from './modules/labels/routes';
import { lockerRoutes } from './modules/lockers/routes';
import { merchantRoutes } from './modules/merchants/routes';
import { noticeResendRoutes } from './modules/notice-resends/routes';
import { overviewRoutes } from './modules/overview/routes';
import { parcelRoutes } from './modules/parcels/routes';
import { pointCsvRoutes } from './modules/point-csv/routes';
import { pointAdminRoutes } from './modules/points/adminRoutes';
import { pointRoutes } from './modules/points/routes';
import { pushTokenRoutes } from './modules/push-tokens/routes';
import { receiptRoutes } from './modules/receipts/routes';
import { roleRoutes } from './modules/roles/routes';
import { shipmentRoutes } from './modules/shipments/routes';
import { supportRoutes } from './modules/support/routes';
import { userDirectoryRoutes } from './modules/user-directory/routes';
import { userRoutes } from './modules/users/routes';
import { walkingRoutes } from './modules/walking/routes';
import { webhookRoutes } from './modules/webhooks/routes';
import { whatsAppRoutes } from './modules/whatsapp/routes';
import { apiDocsRoutes } from './pages/apiDocs';
import { publicPageRoutes } from './pages/public/routes';
import { webBuildRoutes } from './pages/webBuild';

const ROUTERS = [
  shipmentRoutes,
  labelRoutes,
  pointRoutes,
  apiKeyRoutes,
  webhookRoutes,
  authRoutes,
  userRoutes,
  accountRoutes,
  pushTokenRoutes,
  parcelRoutes,
  walkingRoutes,
  receiptRoutes,
  handoverRoutes,
  idDocumentRoutes,
  inventoryRoutes,
  noticeResendRoutes,
  historyRoutes,
  pointAdminRoutes,
  lockerRoutes,
  merchantRoutes,
  roleRoutes,
  userDirectoryRoutes,
  pointCsvRoutes,
  overviewRoutes,
  supportRoutes,
  contactCorrectionRoutes,
  auditRoutes,
  whatsAppRoutes,
  healthRoutes,
  publicPageRoutes,
  apiDocsRoutes,
  webBuildRoutes,
];

export function createApp(deps: Dependencies, observeRequest?: RequestObserver): OpenAPIHono<AppEnv> {
  const app = createRouter();
  app.use(createRequestContext(deps, observeRequest), setSecurityHeaders);
  if (deps.config.transport.mode === 'proxy') {
    app.use(requireForwardedHttps);
  }

  for (const router of ROUTERS) {
    app.route('/', router);
  }
  serveOpenApiDocument(app);

  app.notFound((c) => sendErrorResponse(new DomainError('not_found', 'No route matches this method and path'), c));
  app.onError(sendErrorResponse);
  return app;
}
