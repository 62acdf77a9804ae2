export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export abstract class MailSender {
  abstract sendMail(message: MailMessage): Promise<void>;
}
