import { z } from 'zod';

const listSchema = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));
const httpUrlSchema = z.url({ protocol: /^https?$/ });
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'expected an IP address, a CIDR range, loopback, linklocal or uniquelocal',
);
/** A client cannot create a connection if any one of its ICE URLs is malformed. */
const turnUrlSchema = z
  .string()
  .regex(
    /^turns?:([\w.-]+|\[[\da-fA-F:]+\])(:\d{1,5})?(\?transport=(udp|tcp))?$/,
    'expected turn:<host>[:<port>][?transport=udp|tcp], or the same with turns:',
  );

const environmentSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
    PUBLIC_URL: httpUrlSchema.transform((url) => new URL(url).origin),
    TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(16),
    RATE_LIMIT_MULTIPLIER: z.coerce.number().int().min(1).default(1),
    SECRET_KEY: z.string().min(32),
    SUPPORT_EMAIL: z.email(),
    SUPPORT_PHONE: z.string().optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string(),
    WEBHOOK_URL: httpUrlSchema,
    WEBHOOK_SECRET: z.string().regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/),
    FILE_DIRECTORY: z.string().optional(),
    S3_BUCKET_URL: httpUrlSchema.optional(),
    S3_REGION: z.string().default('ap-southeast-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    TURN_URLS: listSchema.pipe(z.array(turnUrlSchema)),
    TURN_SECRET: z.string().min(16).optional(),
  })
  .refine((values) => values.TURN_URLS.length === 0 || values.TURN_SECRET, {
    path: ['TURN_SECRET'],
    error: 'is required when TURN_URLS is set',
  });

export type Environment = z.infer<typeof environmentSchema>;

/** Stops the start. Its message is printed alone, for the operator. */
export class ConfigurationError extends Error {}

/** Throws a ConfigurationError that names each missing or invalid variable, never its value. */
export function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const nonEmptyVariables = Object.fromEntries(Object.entries(variables).filter(([, v]) => v));
  const result = environmentSchema.safeParse(nonEmptyVariables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new ConfigurationError(['Invalid environment variables:', ...lines].join('\n'));
}
