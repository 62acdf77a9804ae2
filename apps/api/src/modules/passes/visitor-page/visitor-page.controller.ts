import { Controller, createParamDecorator, Get, Param, Res } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Endpoint } from '../../../common/http/endpoint';
import { selectTexts, type VisitorTexts } from './locales';
import { CONTENT_SECURITY_POLICY } from './template';
import { type VisitorDocument, VisitorPageService } from './visitor-page.service';

const HEADERS = {
  // Unlike no-store, this lets a phone restore a discarded tab after the signal has dropped.
  'cache-control': 'private, no-cache',
  'content-security-policy': CONTENT_SECURITY_POLICY,
  'x-robots-tag': 'noindex, nofollow',
  vary: 'accept-language',
};

const RequestedTexts = createParamDecorator((_, context) => {
  const { query, headers } =
    context.getArgByIndex<FastifyRequest<{ Querystring: { lang?: unknown } }>>(0);
  return selectTexts(query.lang, headers['accept-language']);
});

function sendDocument(reply: FastifyReply, { status, contentType, body }: VisitorDocument): void {
  reply.status(status).headers(HEADERS).type(`${contentType}; charset=utf-8`).send(body);
}

@Controller('p/:token')
export class VisitorPageController {
  constructor(private readonly pages: VisitorPageService) {}

  @Get()
  @Endpoint({ actors: ['anonymous'], status: 200 })
  async getPage(
    @Param('token') token: string,
    @RequestedTexts() texts: VisitorTexts,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    sendDocument(reply, await this.pages.getPage(token, texts));
  }

  @Get('visit.ics')
  @Endpoint({ actors: ['anonymous'], status: 200 })
  async getCalendar(
    @Param('token') token: string,
    @RequestedTexts() texts: VisitorTexts,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    sendDocument(reply, await this.pages.getCalendar(token, texts));
  }
}
