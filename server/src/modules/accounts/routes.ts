import { codeRequestSchema, codeVerificationSchema, userSchema } from '@cornerpost/contracts';
import { ADMIN_SIGN_IN_MAX_AGE_HOURS } from '@cornerpost/contracts/admin';
import { DomainError } from '../../errors';
import { getClientAddress, type AppContext } from '../../http/context';
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from '../../http/router';
import { hasAdminAccess } from '../../middleware/access';
import { requestOneTimeCode } from '../one-time-codes/service';
import { addContact, deleteAccount } from './service';

/** An old admin session could otherwise add a contact, sign in with it and regain admin access. */
function assertCanChangeContacts(c: AppContext): void {
  if (c.var.session.roles.includes('admin') && !hasAdminAccess(c)) {
    throw new DomainError(
      'unauthenticated',
      `An admin needs a sign-in within ${ADMIN_SIGN_IN_MAX_AGE_HOURS} hours to change contacts`,
    );
  }
}

export const accountRoutes = createRouter();

accountRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/me',
    access: 'user',
    operationId: 'deleteAccount',
    summary: 'Delete the account and its personal data',
    responses: { 204: { description: 'The account was deleted and its sessions have ended.' } },
  }),
  async (c) => {
    await deleteAccount(c.var.deps, c.var.session.userId);
    return c.body(null, 204);
  },
);

accountRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/me/contacts/code',
    access: 'user',
    operationId: 'requestContactCode',
    summary: 'Send a code to a contact that the user wants to add',
    request: { body: describeJsonBody(codeRequestSchema) },
    responses: { 204: { description: 'The code was sent.' } },
  }),
  async (c) => {
    assertCanChangeContacts(c);
    const { contact } = c.req.valid('json');
    await requestOneTimeCode(c.var.deps, { contact, purpose: 'add_contact', clientAddress: getClientAddress(c) });
    return c.body(null, 204);
  },
);

accountRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/me/contacts/verify',
    access: 'user',
    operationId: 'addContact',
    summary: 'Add or replace a contact with its code',
    request: { body: describeJsonBody(codeVerificationSchema) },
    responses: { 200: describeJsonResponse(userSchema, 'The updated user.') },
  }),
  async (c) => {
    assertCanChangeContacts(c);
    return c.json(await addContact(c.var.deps, c.var.session.userId, c.req.valid('json')), 200);
  },
);
