import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import type { PushMessage, PushOutcome, PushSender, SmsMessage, SmsSender } from '../ports';

const REQUEST_TIMEOUT_MS = 5000;
const INVALID_TOKEN_STATUS = 410;

/** Posts pushes and SMS to the operator's relay, signed in the Standard Webhooks format. */
export class WebhookSender implements PushSender, SmsSender {
  private readonly webhook: Webhook;

  constructor(
    private readonly url: string,
    secret: string,
  ) {
    this.webhook = new Webhook(secret);
  }

  async sendSms(message: SmsMessage): Promise<void> {
    const response = await this.postEvent(randomUUID(), 'sms.send', message);
    if (!response.ok) throw new Error(`Webhook answered sms.send with status ${response.status}`);
  }

  async sendPush(message: PushMessage): Promise<PushOutcome> {
    const { ok, status } = await this.postEvent(message.id, 'push.send', message);
    if (ok) return 'accepted';
    if (status === 429 || status >= 500) {
      throw new Error(`Webhook answered push.send with status ${status}`);
    }
    return status === INVALID_TOKEN_STATUS ? 'invalid_token' : 'rejected';
  }

  private async postEvent(id: string, type: string, data: object): Promise<Response> {
    const timestamp = new Date();
    const body = JSON.stringify({ type, timestamp, data });
    const response = await fetch(this.url, {
      method: 'POST',
      body,
      redirect: 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      headers: {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(timestamp.getTime() / 1000)),
        'webhook-signature': this.webhook.sign(id, timestamp, body),
      },
    });
    await response.body?.cancel();
    return response;
  }
}
