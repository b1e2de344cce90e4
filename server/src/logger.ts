import { pino, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: SerializedError;
}

/** Omits the message: database and SMTP errors quote bound parameters and addresses in it. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines, to standard output by default. Log an exception under the key `error`, with a message. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ timestamp: stdTimeFunctions.isoTime, serializers: { error: serializeError } }, destination);
}
