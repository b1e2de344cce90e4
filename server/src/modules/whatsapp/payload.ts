import { z } from 'zod';

const statusSchema = z.object({
  id: z.string(),
  status: z.string(),
  errors: z.array(z.object({ code: z.int().optional() })).catch([]),
});
export type MessageStatus = z.infer<typeof statusSchema>;

const changeSchema = z
  .object({ value: z.object({ statuses: z.array(statusSchema) }) })
  .catch({ value: { statuses: [] } });
const entrySchema = z.object({ changes: z.array(changeSchema) }).catch({ changes: [] });
const payloadSchema = z.object({ entry: z.array(entrySchema) }).catch({ entry: [] });

/** Skips every other kind of event, such as a reply: Meta repeats a webhook for days unless it is answered 200. */
export function listMessageStatuses(payload: unknown): MessageStatus[] {
  return payloadSchema.parse(payload).entry.flatMap(({ changes }) => changes.flatMap(({ value }) => value.statuses));
}
