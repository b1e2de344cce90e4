import {
  handoverLookupSchema,
  handoverMatchSchema,
  handoverRequestSchema,
  handoverSchema,
  MAX_ID_PHOTO_BYTES,
} from '@cornerpost/contracts';
import {
  createRouter,
  defineRoute,
  describeJsonBody,
  describeJsonResponse,
  idempotencyHeadersSchema,
} from '../../http/router';
import { MAX_JSON_BODY_BYTES } from '../../middleware/bodyLimit';
import { handOverParcel, lookUpPickupCode } from './service';

const MAX_BASE64_PHOTO_BYTES = Math.ceil(MAX_ID_PHOTO_BYTES / 3) * 4;

export const handoverRoutes = createRouter();

handoverRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/handover/lookup',
    access: 'operator',
    operationId: 'lookUpPickupCode',
    summary: 'Match a pickup code',
    request: { body: describeJsonBody(handoverLookupSchema) },
    responses: { 200: describeJsonResponse(handoverMatchSchema, 'The parcel and its locker.') },
  }),
  async (c) => c.json(await lookUpPickupCode(c.var.deps, c.var.operator, c.req.valid('json')), 200),
);

handoverRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/handover',
    access: 'operator',
    operationId: 'handOverParcel',
    summary: 'Hand over a parcel against its pickup code',
    maxBodyBytes: MAX_JSON_BODY_BYTES + MAX_BASE64_PHOTO_BYTES,
    request: { headers: idempotencyHeadersSchema, body: describeJsonBody(handoverRequestSchema) },
    responses: { 200: describeJsonResponse(handoverSchema, 'The parcel is delivered and its locker is free.') },
  }),
  async (c) => {
    const idempotencyKey = c.req.valid('header')['idempotency-key'];
    return c.json(await handOverParcel(c.var.deps, c.var.operator, c.req.valid('json'), idempotencyKey), 200);
  },
);
