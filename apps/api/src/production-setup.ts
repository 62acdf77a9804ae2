import { DirectoryFileStore } from './adapters/directory-file-store';
import { createPinoLogger } from './adapters/pino-logger';
import { S3FileStore } from './adapters/s3-file-store';
import { createSmtpMailSender } from './adapters/smtp-mail-sender';
import { systemClock } from './adapters/system-clock';
import { WebhookSender } from './adapters/webhook-sender';
import type { Config } from './config';
import { ConfigurationError, type Environment } from './environment';
import { CONSOLE_DIRECTORY } from './paths';
import type { Adapters, FileStore } from './ports';

export function createProductionConfig(environment: Environment): Config {
  const { TURN_URLS: urls, TURN_SECRET: secret } = environment;
  return {
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    publicUrl: environment.PUBLIC_URL,
    secretKey: environment.SECRET_KEY,
    trustedProxies: environment.TRUSTED_PROXIES,
    rateLimitMultiplier: environment.RATE_LIMIT_MULTIPLIER,
    supportContact: { email: environment.SUPPORT_EMAIL, phone: environment.SUPPORT_PHONE ?? null },
    consoleDirectory: CONSOLE_DIRECTORY,
    turnServer: secret && urls.length > 0 ? { urls, secret } : null,
  };
}

function createFileStore(environment: Environment): FileStore {
  const {
    FILE_DIRECTORY: directory,
    S3_BUCKET_URL: bucketUrl,
    S3_REGION: region,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = environment;
  if (directory && !bucketUrl) return new DirectoryFileStore(directory);
  if (bucketUrl && accessKeyId && secretAccessKey) {
    return new S3FileStore({ bucketUrl, region, accessKeyId, secretAccessKey });
  }
  throw new ConfigurationError(
    bucketUrl
      ? 'S3_BUCKET_URL requires S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY'
      : 'FILE_DIRECTORY or S3_BUCKET_URL is required',
  );
}

export function createProductionAdapters(environment: Environment): Adapters {
  const webhookSender = new WebhookSender(environment.WEBHOOK_URL, environment.WEBHOOK_SECRET);
  return {
    clock: systemClock,
    fileStore: createFileStore(environment),
    logger: createPinoLogger(environment.LOG_LEVEL),
    mailSender: createSmtpMailSender(environment.SMTP_URL, environment.MAIL_FROM),
    pushSender: webhookSender,
    smsSender: webhookSender,
  };
}
