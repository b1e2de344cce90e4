import type { Next } from 'hono';
import { DomainError } from '../../errors';
import type { AppContext } from '../../http/context';
import { createRouter } from '../../http/router';
import { ACCESS_MIDDLEWARE } from '../../middleware/access';
import { getPickupState, getTracking } from '../../modules/tracking/service';
import { deletionPageRoutes } from './deletionRoutes';
import { renderErrorAsPage } from './errorPage';
import { sendPage } from './layout';
import type { Visit } from './parcelParts';
import { PickupPage } from './pickupPage';
import { PrivacyPage } from './privacyPage';
import { stylesheetRoutes } from './stylesheet';
import { TrackingPage } from './trackingPage';

async function forbidIndexing(c: AppContext, next: Next): Promise<void> {
  c.header('X-Robots-Tag', 'noindex');
  await next();
}

function readVisit(c: AppContext): Visit {
  return { now: c.var.deps.clock.now(), userAgent: c.req.header('User-Agent') ?? '' };
}

function rejectMalformedLink(): never {
  throw new DomainError('not_found', 'The path does not end in a base64url token');
}

function parseToken(token: string): string {
  return /^[\w-]+$/.test(token) ? token : rejectMalformedLink();
}

const LINK_MIDDLEWARE = [ACCESS_MIDDLEWARE.public, forbidIndexing, renderErrorAsPage] as const;

export const publicPageRoutes = createRouter();

publicPageRoutes.get('/pickup/:pickupToken', ...LINK_MIDDLEWARE, async (c) => {
  const state = await getPickupState(c.var.deps, parseToken(c.req.param('pickupToken')));
  return sendPage(c, <PickupPage {...state} visit={readVisit(c)} />);
});

publicPageRoutes.get('/track/:shareToken', ...LINK_MIDDLEWARE, async (c) => {
  const tracking = await getTracking(c.var.deps, parseToken(c.req.param('shareToken')));
  return sendPage(c, <TrackingPage tracking={tracking} visit={readVisit(c)} />);
});

publicPageRoutes.get('/pickup/*', ...LINK_MIDDLEWARE, rejectMalformedLink);
publicPageRoutes.get('/track/*', ...LINK_MIDDLEWARE, rejectMalformedLink);

publicPageRoutes.get('/privacy', ACCESS_MIDDLEWARE.public, (c) =>
  sendPage(c, <PrivacyPage privacyContact={c.var.deps.config.privacyContact} />),
);

publicPageRoutes.route('/', deletionPageRoutes);
publicPageRoutes.route('/', stylesheetRoutes);
