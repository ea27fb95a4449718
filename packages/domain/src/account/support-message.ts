import { z } from 'zod';
import { createTextSchema, shortTextSchema } from '../values/text';

export const MAX_SUPPORT_BODY_LENGTH = 2000;

export const supportMessageSchema = z.object({
  subject: shortTextSchema.min(1, 'Enter a subject.'),
  body: createTextSchema(MAX_SUPPORT_BODY_LENGTH).min(1, 'Enter a message.'),
});

export type SupportMessage = z.infer<typeof supportMessageSchema>;

export const supportRequestSchema = supportMessageSchema.extend({
  /** The idempotency key. The server stores and mails each ID once. */
  messageId: z.uuid().optional(),
});

export type SupportRequest = z.infer<typeof supportRequestSchema>;
