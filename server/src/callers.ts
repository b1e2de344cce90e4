import type { Role } from '@cornerpost/contracts';

/** A signed-in user, with the roles that the database holds at the time of the request. */
export interface SessionCaller {
  sessionId: string;
  signedInAt: Date;
  userId: string;
  roles: Role[];
  pointId: string | null;
  merchantId: string | null;
}

export interface OperatorCaller {
  userId: string;
  pointId: string;
}

export interface MerchantCaller {
  merchantId: string;
  /** Null when the caller is an API key. */
  userId: string | null;
}
