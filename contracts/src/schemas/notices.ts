import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';
import { NOTIFY_CHANNELS } from './users';

export const NOTICE_CHANNELS = [...NOTIFY_CHANNELS, 'push'] as const;
export type NoticeChannel = (typeof NOTICE_CHANNELS)[number];

export const NOTICE_KINDS = ['ready', 'reminder', 'delivered'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const NOTICE_STATUSES = ['queued', 'sent', 'failed'] as const;

export const noticeSchema = z.object({
  id: idSchema,
  shipmentId: idSchema,
  channel: z.enum(NOTICE_CHANNELS),
  kind: z.enum(NOTICE_KINDS),
  status: z.enum(NOTICE_STATUSES),
  attempts: z.int(),
  lastError: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Notice = z.infer<typeof noticeSchema>;
