import { codeSchema, contactSchema, formatCount, HTTP_STATUS_BY_ERROR_CODE, type Contact } from '@cornerpost/contracts';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { DomainError } from '../../errors';
import { getClientAddress, type AppContext } from '../../http/context';
import { createRouter } from '../../http/router';
import { ACCESS_MIDDLEWARE } from '../../middleware/access';
import { limitBodySize } from '../../middleware/bodyLimit';
import { deleteAccountByCode } from '../../modules/accounts/service';
import { requestOneTimeCode } from '../../modules/one-time-codes/service';
import { CodeFormPage, ContactFormPage, DeletionResultPage } from './deletionPages';
import { renderErrorAsPage } from './errorPage';
import { sendPage } from './layout';

const MAX_FORM_BYTES = 8000;

function describeRefusal({ code, details: { triesLeft = 0, retryAfter = 0 } }: DomainError): string {
  const waitTime = formatDistanceStrict(secondsToMilliseconds(retryAfter), 0, { roundingMethod: 'ceil' });
  switch (code) {
    case 'invalid_sign_in_code':
      return `That code is wrong. ${formatCount(triesLeft, 'try', 'tries')} left.`;
    case 'sign_in_code_expired':
      return 'That code has expired or was already used. Send a new code.';
    case 'sign_in_locked':
      return `Too many wrong codes. Send a new code in ${waitTime}.`;
    case 'resend_cooldown_active':
      return `We sent a code a moment ago. You can ask for a new one in ${waitTime}.`;
    case 'rate_limited':
      return `Too many codes were requested. Try again in ${waitTime}.`;
    case 'message_send_failed':
      return 'We could not send the code. Check what you typed, and try again.';
    case 'last_admin':
      return 'You are the only admin. Make someone else an admin first.';
    default:
      return 'Something went wrong. Try again in a moment.';
  }
}

/** Shows the form again with the reason for a refusal. Any other error is left to the error page. */
function sendRefusal(c: AppContext, error: unknown, renderForm: (message: string) => JSX.Element): Promise<Response> {
  if (!(error instanceof DomainError)) {
    throw error;
  }
  return sendPage(c, renderForm(describeRefusal(error)), HTTP_STATUS_BY_ERROR_CODE[error.code]);
}

async function readFormField(c: AppContext, name: string): Promise<string> {
  return new URLSearchParams(await c.req.text()).get(name) ?? '';
}

async function sendDeletionCode(c: AppContext, contact: Contact): Promise<Response> {
  try {
    await requestOneTimeCode(c.var.deps, { contact, purpose: 'delete_account', clientAddress: getClientAddress(c) });
    return await sendPage(c, <CodeFormPage contact={contact} />);
  } catch (error) {
    // After a double tap the browser shows the second response, and the first request's code needs its form.
    const hasCode = error instanceof DomainError && error.code === 'resend_cooldown_active';
    return sendRefusal(c, error, (message) =>
      hasCode ? (
        <CodeFormPage contact={contact} error={message} />
      ) : (
        <ContactFormPage contactInput={contact.value} error={message} />
      ),
    );
  }
}

async function confirmDeletion(c: AppContext, contact: Contact): Promise<Response> {
  const code = codeSchema.safeParse(await readFormField(c, 'code'));
  if (!code.success) {
    return sendPage(c, <CodeFormPage contact={contact} error={code.error.issues[0]?.message} />, 400);
  }
  try {
    const wasDeleted = await deleteAccountByCode(c.var.deps, { contact, code: code.data });
    return await sendPage(c, <DeletionResultPage wasDeleted={wasDeleted} />);
  } catch (error) {
    return sendRefusal(c, error, (message) => <CodeFormPage contact={contact} error={message} />);
  }
}

const STEP_BY_PATH = { '/account-deletion': sendDeletionCode, '/account-deletion/confirm': confirmDeletion };

export const deletionPageRoutes = createRouter();

for (const [path, runStep] of Object.entries(STEP_BY_PATH)) {
  deletionPageRoutes.get(path, ACCESS_MIDDLEWARE.public, (c) => sendPage(c, <ContactFormPage />));

  deletionPageRoutes.post(
    path,
    ACCESS_MIDDLEWARE.public,
    renderErrorAsPage,
    limitBodySize(MAX_FORM_BYTES),
    async (c) => {
      const contactInput = await readFormField(c, 'contact');
      const contact = contactSchema.safeParse(contactInput);
      return contact.success
        ? runStep(c, contact.data)
        : sendPage(c, <ContactFormPage contactInput={contactInput} error={contact.error.issues[0]?.message} />, 400);
    },
  );
}
