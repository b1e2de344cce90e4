import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import type { MerchantCaller, OperatorCaller, SessionCaller } from '../callers';
import type { Dependencies } from '../dependencies';
import { normalizeClientAddress } from './clientAddress';

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: {
    deps: Dependencies;
    requestId: string;
    /** Set unless the route is public or the caller is an API key. */
    session: SessionCaller;
    /** Set on routes with operator access. */
    operator: OperatorCaller;
    /** Set on routes with merchantUser or merchantOrApiKey access. */
    merchant: MerchantCaller;
  };
}

export type AppContext = Context<AppEnv>;

export function getClientAddress(c: AppContext): string {
  // The proxy appends the address that it saw. Earlier entries come from the client and prove nothing.
  const forwardedAddress =
    c.var.deps.config.transport.mode === 'proxy' ? c.req.header('X-Forwarded-For')?.split(',').at(-1) : undefined;
  return normalizeClientAddress(forwardedAddress) ?? normalizeClientAddress(c.env.incoming.socket.remoteAddress) ?? '';
}
