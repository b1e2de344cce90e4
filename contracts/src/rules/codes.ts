/** The length of sign-in codes and pickup codes. */
export const CODE_LENGTH = 6;

/** The failed attempt with this number locks sign-in or pickup. */
export const MAX_CODE_ATTEMPTS = 5;

export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const RESEND_COOLDOWN_SECONDS = 60;

/** Formats as "482 913". */
export function formatCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}
