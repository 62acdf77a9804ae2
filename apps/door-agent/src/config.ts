import { idSchema } from '@serambi/contracts/common';
import { z } from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const httpUrlSchema = z
  .url({ protocol: /^https?$/, abort: true, error: 'Expected an http:// or https:// URL' })
  .refine((url) => !new URL(url).username, 'Expected a URL without a username or password');

const serverUrlSchema = httpUrlSchema.refine((url) => {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOSTS.includes(hostname);
}, 'Expected an https:// URL; http:// is accepted only for a loopback address');

const authSchema = z.strictObject({
  scheme: z.enum(['basic', 'digest', 'digest-sha256']),
  username: z.string().min(1),
  password: z.string().min(1),
});
export type RelayAuth = z.infer<typeof authSchema>;

const relaySchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('shelly'),
    url: httpUrlSchema,
    switch: z.int().nonnegative(),
    pulseSeconds: z.number().min(0.1).max(60),
    password: z.string().min(1).optional(),
  }),
  z.strictObject({
    type: z.literal('2n'),
    url: httpUrlSchema,
    switch: z.int().positive(),
    auth: authSchema.optional(),
  }),
  z
    .strictObject({
      type: z.literal('http'),
      url: httpUrlSchema,
      method: z.enum(['GET', 'POST', 'PUT']).default('GET'),
      headers: z.record(z.string().regex(/^[\w-]+$/), z.string().regex(/^[ -~]*$/)).optional(),
      body: z.string().optional(),
      auth: authSchema.optional(),
    })
    .refine(({ method, body }) => method !== 'GET' || body === undefined, {
      path: ['body'],
      error: 'A body requires method POST or PUT',
    }),
]);
export type RelayConfig = z.infer<typeof relaySchema>;

const agentConfigSchema = z.strictObject({
  serverUrl: serverUrlSchema,
  token: z.string().trim().min(1),
  doors: z
    .array(
      z.strictObject({
        id: idSchema.toLowerCase(),
        name: z.string().optional(),
        relay: relaySchema,
      }),
    )
    .min(1)
    .refine(
      (doors) => new Set(doors.map((door) => door.id)).size === doors.length,
      'Expected each door id once',
    ),
});
export type AgentConfig = z.infer<typeof agentConfigSchema>;

/** Parses the configuration file. The error message names every invalid value's path. */
export function parseAgentConfig(content: Uint8Array): AgentConfig {
  const { data, error } = agentConfigSchema.safeParse(
    JSON.parse(new TextDecoder().decode(content)),
  );
  if (!data) throw new Error(z.prettifyError(error));
  return data;
}
