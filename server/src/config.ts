import { existsSync, readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import { deriveKeys, KEY_BYTES, type Keys } from './secrets';

/** `loadConfig` never returns the plain mode: only development and test entries pass it. */
type Transport = { mode: 'tls'; cert: Buffer; key: Buffer } | { mode: 'proxy' } | { mode: 'plain' };

export interface ListenAddress {
  host: string;
  port: number;
}

export interface Config extends ListenAddress {
  /** The origin used in links, without a trailing slash. */
  publicUrl: string;
  databaseUrl: string;
  transport: Transport;
  keys: Keys;
  /** Where the privacy page tells people to write. */
  privacyContact: string;
  whatsAppWebhook: { appSecret: string; verifyToken: string };
}

export interface SmtpConfig {
  url: string;
  from: string;
}

export interface WhatsAppConfig {
  apiUrl: string;
  phoneNumberId: string;
  accessToken: string;
}

export interface ProductionConfig extends Config {
  smtp: SmtpConfig;
  whatsApp: WhatsAppConfig;
  /** Null disables metrics. */
  metrics: ListenAddress | null;
}

/** An invalid variable or argument. Its message is safe to print. */
export class ConfigError extends Error {}

export function isLoopbackUrl(url: string): boolean {
  return URL.canParse(url) && /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
}

const requiredSchema = z.string('is required');
const PORT_MESSAGE = 'must be an integer from 0 to 65535';
const portSchema = z.coerce.number(PORT_MESSAGE).int(PORT_MESSAGE).min(0, PORT_MESSAGE).max(65_535, PORT_MESSAGE);
const fileSchema = z.string().refine(existsSync, 'must name an existing file').optional();

const databaseVariablesSchema = z.object({
  DATABASE_URL: requiredSchema.regex(/^postgres(?:ql)?:\/\//, 'must be a postgres:// URL'),
});

const variablesSchema = databaseVariablesSchema
  .extend({
    HOST: z.string().default('0.0.0.0'),
    PORT: portSchema.default(3000),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),
    PUBLIC_URL: requiredSchema.refine(
      (url) => /^https:\/\/[^/?#@\s]+\/?$/.test(url) && URL.canParse(url),
      'must be an https:// origin without a path',
    ),
    SECRET_KEY: requiredSchema.regex(/^[A-Za-z0-9+/]{43}=$/, `must be ${KEY_BYTES} random bytes in base64`),
    TLS_CERT_FILE: fileSchema,
    TLS_KEY_FILE: fileSchema,
    TRUST_PROXY: z.stringbool('must be true or false').default(false),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL', abort: true })
      // Nodemailer reads options from the query, and some of them weaken TLS or log message bodies.
      .refine((url) => !new URL(url).search || isLoopbackUrl(url), 'must have no query unless its host is loopback'),
    EMAIL_FROM: requiredSchema.includes('@', 'must hold an e-mail address'),
    PRIVACY_CONTACT: z.string().optional(),
    WHATSAPP_API_URL: z
      .url({ protocol: /^https?$/, error: 'must be a URL', abort: true })
      .refine((url) => url.startsWith('https://') || isLoopbackUrl(url), 'must use https unless its host is loopback')
      .default('https://graph.facebook.com/v23.0'),
    WHATSAPP_PHONE_NUMBER_ID: requiredSchema,
    WHATSAPP_ACCESS_TOKEN: requiredSchema,
    WHATSAPP_APP_SECRET: requiredSchema,
    WHATSAPP_VERIFY_TOKEN: requiredSchema,
  })
  .refine(
    ({ TRUST_PROXY, TLS_CERT_FILE, TLS_KEY_FILE }) =>
      TRUST_PROXY ? !TLS_CERT_FILE && !TLS_KEY_FILE : TLS_CERT_FILE && TLS_KEY_FILE,
    {
      path: ['TRUST_PROXY'],
      message: 'set either TRUST_PROXY=true or both TLS_CERT_FILE and TLS_KEY_FILE',
      // By default zod skips this check once another variable has failed.
      when: () => true,
    },
  );

function parseVariables<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  const nonEmptyVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(nonEmptyVariables);
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new ConfigError(['Invalid environment variables:', ...lines].join('\n'));
  }
  return result.data;
}

function loadTlsTransport(certFile: string, keyFile: string): Transport {
  try {
    const keyPair = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(keyPair);
    return { mode: 'tls', ...keyPair };
  } catch (error) {
    throw new ConfigError(
      `TLS_CERT_FILE and TLS_KEY_FILE must hold a PEM certificate and its key: ${(error as Error).message}`,
    );
  }
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseVariables(databaseVariablesSchema, environment).DATABASE_URL;
}

export function loadConfig(environment: NodeJS.ProcessEnv): ProductionConfig {
  const variables = parseVariables(variablesSchema, environment);
  return {
    host: variables.HOST,
    port: variables.PORT,
    metrics:
      variables.METRICS_PORT === undefined ? null : { host: variables.METRICS_HOST, port: variables.METRICS_PORT },
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    databaseUrl: variables.DATABASE_URL,
    transport:
      variables.TLS_CERT_FILE && variables.TLS_KEY_FILE
        ? loadTlsTransport(variables.TLS_CERT_FILE, variables.TLS_KEY_FILE)
        : { mode: 'proxy' },
    keys: deriveKeys(Buffer.from(variables.SECRET_KEY, 'base64')),
    privacyContact: variables.PRIVACY_CONTACT ?? variables.EMAIL_FROM,
    smtp: { url: variables.SMTP_URL, from: variables.EMAIL_FROM },
    whatsApp: {
      apiUrl: variables.WHATSAPP_API_URL.replace(/\/$/, ''),
      phoneNumberId: variables.WHATSAPP_PHONE_NUMBER_ID,
      accessToken: variables.WHATSAPP_ACCESS_TOKEN,
    },
    whatsAppWebhook: { appSecret: variables.WHATSAPP_APP_SECRET, verifyToken: variables.WHATSAPP_VERIFY_TOKEN },
  };
}
