import { errorResponseSchema } from '@cornerpost/contracts';
import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import { z } from 'zod';
import { DomainError } from '../errors';
import { ACCESS_MIDDLEWARE, type Access } from '../middleware/access';
import { limitBodySize, MAX_JSON_BODY_BYTES } from '../middleware/bodyLimit';
import { requireUtf8Body, requireUtf8Query } from '../middleware/utf8';
import type { AppEnv } from './context';

const MAX_REPORTED_ISSUES = 20;
const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

interface RouteContract extends Omit<RouteConfig, 'middleware' | 'security'> {
  access: Access;
  operationId: string;
  summary: string;
  maxBodyBytes?: number;
}

interface JsonContent<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .min(1)
    .max(MAX_IDEMPOTENCY_KEY_LENGTH)
    .optional()
    .describe('A repeat of the request with the same key within 24 hours returns the first result.'),
});

export function createRouter(): OpenAPIHono<AppEnv> {
  return new OpenAPIHono<AppEnv>({
    defaultHook(result) {
      if (!result.success) {
        const issues = result.error.issues
          .slice(0, MAX_REPORTED_ISSUES)
          .map(({ path, message }) => ({ path: path.join('.'), message }));
        const paths = issues.map(({ path }) => path || '(root)').join(', ');
        throw new DomainError('validation_failed', `Invalid ${result.target} values: ${paths}`, { issues });
      }
    },
  });
}

/** Adds the access check, the body limit and the error response to a route's OpenAPI contract. */
export function defineRoute<const Contract extends RouteContract>({
  access,
  maxBodyBytes = MAX_JSON_BODY_BYTES,
  ...route
}: Contract): Omit<Contract, 'access' | 'maxBodyBytes'> {
  const body = route.request?.body;
  return {
    ...route,
    'x-access': access,
    security: access === 'public' ? [] : [{ bearerAuth: [] }],
    middleware: [
      ACCESS_MIDDLEWARE[access],
      ...(route.request?.query ? [requireUtf8Query] : []),
      ...(body ? [limitBodySize(maxBodyBytes)] : []),
      ...(body?.content['application/json'] ? [requireUtf8Body] : []),
    ],
    responses: { ...route.responses, default: describeJsonResponse(errorResponseSchema, 'An error.') },
  };
}

export function describeJsonBody<Schema extends z.ZodType>(schema: Schema): JsonContent<Schema> & { required: true } {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> & { description: string } {
  return { description, content: { 'application/json': { schema } } };
}
