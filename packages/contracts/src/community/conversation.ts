import { z } from 'zod';
import { createPageSchema, idSchema, timestampSchema } from '../common';
import { photoSchema } from '../files';
import { contentFields, createCommunityTextSchema, memberSchema } from './content';
import { COMMUNITY_LIMITS } from './limits';
import { listingSchema } from './listing';

/** Opens the conversation with the target's author. It enters both inboxes with its first message. */
export const startConversationSchema = z.object({
  targetType: z.enum(['post', 'comment', 'listing']),
  targetId: idSchema,
});
export type StartConversationInput = z.infer<typeof startConversationSchema>;

export const sendMessageSchema = z
  .object({
    body: createCommunityTextSchema(COMMUNITY_LIMITS.commentLength, { allowEmpty: true }),
    photoId: idSchema.nullish(),
  })
  .refine((message) => message.body || message.photoId, {
    path: ['body'],
    params: { code: 'required' },
  });
export type SendMessageInput = z.infer<typeof sendMessageSchema>;

/** `sequence` is that of the newest message shown. Without it, everything is read. */
export const markReadSchema = z.object({ sequence: z.int32().min(0).optional() });
export type MarkReadInput = z.infer<typeof markReadSchema>;

export const updateConversationSchema = z.object({ isMuted: z.boolean() });
export type UpdateConversationInput = z.infer<typeof updateConversationSchema>;

/** The body of `unit` is the sender's address. The last three record a seller's action. */
export const messageTypeSchema = z.enum(['text', 'unit', 'reserved', 'released', 'sold']);
export type MessageType = z.infer<typeof messageTypeSchema>;

export const messageSchema = z
  .object({
    id: idSchema,
    sequence: z.int(),
    type: messageTypeSchema,
    body: z.string(),
    photo: photoSchema.nullable(),
    isMine: z.boolean(),
    createdAt: timestampSchema,
    moderation: contentFields.moderation,
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

/** Newest first. */
export const messagePageSchema = createPageSchema(messageSchema);

export const conversationSummarySchema = z
  .object({
    id: idSchema,
    peer: memberSchema,
    /** The listing, or the start of the post's text. Null once it is gone. */
    subject: z
      .object({
        type: z.enum(['post', 'listing']),
        id: idSchema,
        title: z.string(),
        thumbnailUrl: z.string().nullable(),
      })
      .nullable(),
    /** `body` is the start of the text, and is empty for a photo alone. */
    lastMessage: z
      .object({ type: messageTypeSchema, body: z.string(), isMine: z.boolean() })
      .nullable(),
    lastActivityAt: timestampSchema,
    unreadCount: z.int(),
    isMuted: z.boolean(),
  })
  .meta({ id: 'ConversationSummary' });
export type ConversationSummary = z.infer<typeof conversationSummarySchema>;

export const conversationPageSchema = createPageSchema(conversationSummarySchema);

export const conversationSchema = z
  .object({
    ...conversationSummarySchema.shape,
    listing: listingSchema.nullable(),
    canSend: z.boolean(),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversationSchema>;
