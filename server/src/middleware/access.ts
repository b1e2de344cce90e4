import { ADMIN_SIGN_IN_MAX_AGE_HOURS } from '@cornerpost/contracts/admin';
import { addHours } from 'date-fns/addHours';
import type { MiddlewareHandler } from 'hono';
import type { MerchantCaller, OperatorCaller, SessionCaller } from '../callers';
import { DomainError } from '../errors';
import type { AppContext, AppEnv } from '../http/context';
import { authenticateApiKey, isApiKey } from '../modules/api-keys/service';
import { authenticateSession } from '../modules/sessions/service';

function readBearerToken(c: AppContext): string {
  const token = /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
  if (!token) {
    throw new DomainError('unauthenticated', 'The Authorization header must be "Bearer <token>"');
  }
  return token;
}

async function requireSession(c: AppContext): Promise<SessionCaller> {
  const token = readBearerToken(c);
  if (isApiKey(token)) {
    await authenticateApiKey(c.var.deps, token);
    throw new DomainError('forbidden', 'An API key reaches only /shipments, /labels and /points');
  }
  const session = await authenticateSession(c.var.deps, token);
  c.set('session', session);
  return session;
}

function requireOperator({ userId, pointId }: SessionCaller): OperatorCaller {
  if (!pointId) {
    throw new DomainError('forbidden', 'The operator role is required');
  }
  return { userId, pointId };
}

function requireMerchantUser({ userId, merchantId }: SessionCaller): MerchantCaller {
  if (!merchantId) {
    throw new DomainError('forbidden', 'The merchant role is required');
  }
  return { userId, merchantId };
}

export function hasAdminAccess(c: AppContext): boolean {
  const { roles, signedInAt } = c.var.session;
  return roles.includes('admin') && c.var.deps.clock.now() < addHours(signedInAt, ADMIN_SIGN_IN_MAX_AGE_HOURS);
}

function requireAdmin(c: AppContext): void {
  if (!c.var.session.roles.includes('admin')) {
    throw new DomainError('forbidden', 'The admin role is required');
  }
  if (!hasAdminAccess(c)) {
    throw new DomainError('unauthenticated', `Admin routes need a sign-in within ${ADMIN_SIGN_IN_MAX_AGE_HOURS} hours`);
  }
}

/** Every route starts with exactly one of these. */
export const ACCESS_MIDDLEWARE = {
  public: async (_, next) => {
    await next();
  },
  user: async (c, next) => {
    await requireSession(c);
    await next();
  },
  operator: async (c, next) => {
    c.set('operator', requireOperator(await requireSession(c)));
    await next();
  },
  merchantUser: async (c, next) => {
    c.set('merchant', requireMerchantUser(await requireSession(c)));
    await next();
  },
  merchantOrApiKey: async (c, next) => {
    const token = readBearerToken(c);
    c.set(
      'merchant',
      isApiKey(token) ? await authenticateApiKey(c.var.deps, token) : requireMerchantUser(await requireSession(c)),
    );
    await next();
  },
  operatorOrAdmin: async (c, next) => {
    const session = await requireSession(c);
    if (!session.pointId) {
      requireAdmin(c);
    }
    await next();
  },
  admin: async (c, next) => {
    await requireSession(c);
    requireAdmin(c);
    await next();
  },
} satisfies Record<string, MiddlewareHandler<AppEnv>>;

export type Access = keyof typeof ACCESS_MIDDLEWARE;
