import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import { type Page, type PageQuery, pageQuerySchema } from '@serambi/contracts/common';
import {
  type Conversation,
  type ConversationSummary,
  conversationPageSchema,
  conversationSchema,
  type MarkReadInput,
  type Message,
  markReadSchema,
  messagePageSchema,
  messageSchema,
  type SendMessageInput,
  type StartConversationInput,
  sendMessageSchema,
  startConversationSchema,
  type UpdateConversationInput,
  updateConversationSchema,
} from '@serambi/contracts/community';
import { CreationId, IdParam } from '../../../common/http/parameters';
import { CurrentViewer, MemberEndpoint } from '../access/member-endpoint';
import type { Viewer } from '../access/viewer';
import { ContentsService } from '../contents/contents.service';
import { ConversationReader } from './conversation-reader';
import { ConversationsService } from './conversations.service';
import { MessagesService } from './messages.service';

@Controller('community')
export class ConversationsController {
  constructor(
    private readonly conversations: ConversationsService,
    private readonly messages: MessagesService,
    private readonly reader: ConversationReader,
    private readonly contents: ContentsService,
  ) {}

  @Get('conversations')
  @MemberEndpoint(conversationPageSchema)
  listConversations(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ConversationSummary>> {
    return this.reader.listConversations(viewer, query);
  }

  @Post('conversations')
  @MemberEndpoint(conversationSchema)
  startConversation(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: startConversationSchema }) input: StartConversationInput,
  ): Promise<Conversation> {
    return this.conversations.startConversation(viewer, input);
  }

  @Get('conversations/:id')
  @MemberEndpoint(conversationSchema)
  getConversation(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<Conversation> {
    return this.conversations.getConversation(viewer, id);
  }

  @Patch('conversations/:id')
  @MemberEndpoint(conversationSchema)
  updateConversation(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Body({ schema: updateConversationSchema }) input: UpdateConversationInput,
  ): Promise<Conversation> {
    return this.conversations.updateConversation(viewer, id, input);
  }

  @Post('conversations/:id/read')
  @MemberEndpoint()
  markRead(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Body({ schema: markReadSchema }) input: MarkReadInput,
  ): Promise<void> {
    return this.conversations.markRead(viewer, id, input);
  }

  @Get('conversations/:id/messages')
  @MemberEndpoint(messagePageSchema)
  listMessages(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Message>> {
    return this.messages.listMessages(viewer, id, query);
  }

  @Post('conversations/:id/messages')
  @MemberEndpoint(messageSchema, 201)
  sendMessage(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @CreationId() messageId: string,
    @Body({ schema: sendMessageSchema }) input: SendMessageInput,
  ): Promise<Message> {
    return this.messages.sendMessage(viewer, id, messageId, input);
  }

  @Post('conversations/:id/share-unit')
  @MemberEndpoint(messageSchema, 201)
  shareUnit(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @CreationId() messageId: string,
  ): Promise<Message> {
    return this.messages.shareUnit(viewer, id, messageId);
  }

  @Delete('messages/:id')
  @MemberEndpoint()
  deleteMessage(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.contents.deleteOwnContent(viewer, 'message', id);
  }
}
