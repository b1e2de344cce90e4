import { codeRequestSchema, codeVerificationSchema, sessionSchema } from '@cornerpost/contracts';
import { getClientAddress } from '../../http/context';
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from '../../http/router';
import { requestOneTimeCode } from '../one-time-codes/service';
import { endSession } from '../sessions/service';
import { signIn } from './service';

export const authRoutes = createRouter();

authRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/code',
    access: 'public',
    operationId: 'requestSignInCode',
    summary: 'Send a sign-in code by e-mail or WhatsApp',
    request: { body: describeJsonBody(codeRequestSchema) },
    responses: { 204: { description: 'The code was sent.' } },
  }),
  async (c) => {
    const { contact } = c.req.valid('json');
    await requestOneTimeCode(c.var.deps, { contact, purpose: 'sign_in', clientAddress: getClientAddress(c) });
    return c.body(null, 204);
  },
);

authRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    operationId: 'signIn',
    summary: 'Exchange a sign-in code for a session',
    request: { body: describeJsonBody(codeVerificationSchema) },
    responses: { 200: describeJsonResponse(sessionSchema, 'The session. A new contact gets a new account.') },
  }),
  async (c) => c.json(await signIn(c.var.deps, c.req.valid('json')), 200),
);

authRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    access: 'user',
    operationId: 'signOut',
    summary: 'End this session',
    responses: { 204: { description: 'The session has ended.' } },
  }),
  async (c) => {
    await endSession(c.var.deps, c.var.session.sessionId);
    return c.body(null, 204);
  },
);
