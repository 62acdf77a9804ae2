export interface SmsMessage {
  /** E.164 number. */
  to: string;
  text: string;
}

export abstract class SmsSender {
  abstract sendSms(message: SmsMessage): Promise<void>;
}
