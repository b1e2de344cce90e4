import type { Next } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { AppContext } from '../../http/context';
import { MessagePage, sendPage } from './layout';

const NOT_FOUND_TEXT = {
  title: 'This link does not work',
  message: 'Check that you opened the whole link, from the newest message about your parcel.',
};
const FAILURE_TEXT = { title: 'Something went wrong', message: 'Go back and try again in a moment.' };

/** Replaces the app's JSON error response with a page of the same status. */
export async function renderErrorAsPage(c: AppContext, next: Next): Promise<void> {
  await next();
  if (c.error) {
    const status = c.res.status as ContentfulStatusCode;
    c.res = await sendPage(c, <MessagePage {...(status === 404 ? NOT_FOUND_TEXT : FAILURE_TEXT)} />, status);
  }
}
