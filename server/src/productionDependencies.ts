import type { Logger } from 'pino';
import type { ProductionConfig } from './config';
import { connectDatabase } from './db/client';
import { systemClock, type Dependencies } from './dependencies';
import { createSmtpSender } from './messaging/smtp';
import { createWebhookSender } from './messaging/webhookSender';
import { createWhatsAppMessenger } from './messaging/whatsApp';

/** Each thread creates its own, because connections cannot be shared between threads. */
export function createProductionDependencies(
  config: ProductionConfig,
  logger: Logger,
  poolSize?: number,
): Dependencies {
  return {
    config,
    logger,
    clock: systemClock,
    db: connectDatabase(config.databaseUrl, logger, { size: poolSize }),
    emailSender: createSmtpSender(config.smtp),
    messenger: createWhatsAppMessenger(config.whatsApp),
    webhookSender: createWebhookSender(),
    pushSender: null,
  };
}
