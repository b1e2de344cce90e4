import { MedusaError } from '@medusajs/framework/utils';
import { z } from '@medusajs/framework/zod';

const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function isSecureUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname);
}

const optionsSchema = z.object({
  apiUrl: baseUrlSchema.refine(isSecureUrl, 'Expected https or a loopback host, because each request carries apiKey'),
  apiKey: z.string().trim().startsWith('cpk_'),
  webhookSecret: z.string().trim().startsWith('whsec_'),
  backendUrl: baseUrlSchema,
  /** Cornerpost writes to a submitted phone number on WhatsApp, which Meta allows only after an opt-in. */
  hasWhatsAppConsent: z.boolean().default(false),
});
export type PluginOptions = z.infer<typeof optionsSchema>;

export function parseOptions(options: unknown): PluginOptions {
  const result = optionsSchema.safeParse(options);
  if (!result.success) {
    throw new MedusaError(
      MedusaError.Types.INVALID_ARGUMENT,
      `Invalid Cornerpost plugin options:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
