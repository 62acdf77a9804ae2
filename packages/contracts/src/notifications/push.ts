import { z } from 'zod';
import { languageSchema } from '../common';

/** Each category is also the id of an Android notification channel. */
export const pushCategorySchema = z.enum([
  'calls',
  'notices',
  'visitorsDeliveries',
  'passUsed',
  'community',
  'account',
]);
export type PushCategory = z.infer<typeof pushCategorySchema>;

export const pushDataSchema = z.object({
  category: pushCategorySchema,
  /** The app route that a tap opens, such as `/passes/{id}`. */
  path: z.string().regex(/^\/(?!\/)/),
});
export type PushData = z.infer<typeof pushDataSchema>;

export const registerPushTokenSchema = z.object({
  token: z
    .string()
    .max(1024)
    .regex(/^[!-~]+$/),
  language: languageSchema.default('en'),
});
export type RegisterPushTokenInput = z.infer<typeof registerPushTokenSchema>;
