import { randomUUID } from 'node:crypto';
import type {
  Clock,
  MailMessage,
  MailSender,
  PushMessage,
  PushOutcome,
  PushSender,
  SmsMessage,
  SmsSender,
} from '@serambi/api/ports/index';

const MAX_MESSAGE_COUNT = 5000;

export interface OutboxMessage {
  id: string;
  channel: 'sms' | 'mail' | 'push';
  /** A mobile number, an email or a push token. */
  to: string;
  text: string;
  subject?: string;
  push?: PushMessage;
  sentAt: string;
}

/** Keeps SMS, mail and pushes in memory instead of sending them. */
export class Outbox implements MailSender, SmsSender, PushSender {
  private readonly messages: OutboxMessage[] = [];

  constructor(private readonly clock: Clock) {}

  async sendMail(message: MailMessage): Promise<void> {
    this.addMessage({ channel: 'mail', ...message });
  }

  async sendSms(message: SmsMessage): Promise<void> {
    this.addMessage({ channel: 'sms', ...message });
  }

  async sendPush(push: PushMessage): Promise<PushOutcome> {
    this.addMessage({
      channel: 'push',
      to: push.token,
      subject: push.title,
      text: push.body,
      push,
    });
    return 'accepted';
  }

  /** Newest first. */
  listMessages(to?: string): OutboxMessage[] {
    return this.messages.filter((message) => !to || message.to === to).reverse();
  }

  private addMessage(message: Omit<OutboxMessage, 'id' | 'sentAt'>): void {
    this.messages.push({ ...message, id: randomUUID(), sentAt: this.clock.now().toISOString() });
    if (this.messages.length > MAX_MESSAGE_COUNT) this.messages.shift();
  }
}
