import type { Clock } from './clock';
import type { FileStore } from './file-store';
import type { Logger } from './logger';
import type { MailSender } from './mail-sender';
import type { PushSender } from './push-sender';
import type { SmsSender } from './sms-sender';

export * from './clock';
export * from './file-store';
export * from './logger';
export * from './mail-sender';
export * from './push-sender';
export * from './sms-sender';

/** One implementation of every port. Only an entry point chooses them. */
export interface Adapters {
  clock: Clock;
  fileStore: FileStore;
  logger: Logger;
  mailSender: MailSender;
  pushSender: PushSender;
  smsSender: SmsSender;
}
