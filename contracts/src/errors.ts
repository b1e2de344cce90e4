import { z } from 'zod';
import { SHIPMENT_STATUSES } from './rules/shipmentStatus';

export const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  https_required: 400,
  unauthenticated: 401,
  invalid_sign_in_code: 401,
  sign_in_code_expired: 401,
  forbidden: 403,
  merchant_inactive: 403,
  not_found: 404,
  unknown_label: 404,
  point_mismatch: 409,
  invalid_status: 409,
  no_free_locker: 409,
  locker_occupied: 409,
  locker_too_small: 409,
  point_inactive: 409,
  return_not_due: 409,
  contact_in_use: 409,
  last_admin: 409,
  recipient_unreachable: 409,
  code_already_retrieved: 410,
  payload_too_large: 413,
  invalid_pickup_code: 422,
  id_required: 422,
  invalid_photo: 422,
  invalid_csv: 422,
  idempotency_key_reused: 422,
  route_too_long: 422,
  sign_in_locked: 423,
  pickup_locked: 423,
  resend_cooldown_active: 429,
  rate_limited: 429,
  internal_error: 500,
  message_send_failed: 503,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

const errorDetailsSchema = z.object({
  issues: z
    .array(z.object({ path: z.string(), message: z.string() }))
    .optional()
    .describe('With validation_failed: the dot-separated path and the cause of each invalid field.'),
  triesLeft: z.int().optional().describe('With invalid_sign_in_code and invalid_pickup_code.'),
  retryAfter: z.int().optional().describe('Seconds until the request can succeed.'),
  status: z.enum(SHIPMENT_STATUSES).optional().describe('With invalid_status: the current status of the shipment.'),
  lockerLabel: z.string().optional().describe('With invalid_status on receipt of a parcel that is already stored.'),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string().describe('Technical description. Choose the text for users by code.'),
    requestId: z.string(),
    ...errorDetailsSchema.shape,
  })
  .meta({ id: 'Error' });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
