import { z } from 'zod';
import {
  createParsedSchema,
  createTextSchema,
  languageSchema,
  normalizeTypedText,
} from '../common';
import { platformSchema } from './device';
import { identifierSchema } from './identifiers';

export const ONE_TIME_CODE_LENGTH = 6;
export const ONE_TIME_CODE_MINUTES = 10;

function parseOneTimeCode(input: string): string | null {
  const code = normalizeTypedText(input).replace(/[\s-]/g, '');
  return code.length === ONE_TIME_CODE_LENGTH && /^\d+$/.test(code) ? code : null;
}

export const oneTimeCodeSchema = createParsedSchema(parseOneTimeCode, 'invalid_code');

export const requestCodeSchema = z.object({
  identifier: identifierSchema,
  language: languageSchema.default('en'),
});
export type RequestCodeInput = z.infer<typeof requestCodeSchema>;

const deviceDescriptionSchema = z.object({ platform: platformSchema, name: createTextSchema(255) });
export type DeviceDescription = z.infer<typeof deviceDescriptionSchema>;

export const verifyCodeSchema = z.object({
  identifier: identifierSchema,
  code: oneTimeCodeSchema,
  device: deviceDescriptionSchema,
});
export type VerifyCodeInput = z.infer<typeof verifyCodeSchema>;

export const sessionTokensSchema = z
  .object({ sessionToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'SessionTokens' });
export type SessionTokens = z.infer<typeof sessionTokensSchema>;

export const verificationSchema = z.union([
  sessionTokensSchema,
  z.object({ registrationToken: z.string() }),
]);
export type Verification = z.infer<typeof verificationSchema>;

export const tokenSchema = z.string().max(200);

export const refreshSessionSchema = z.object({
  refreshToken: tokenSchema,
  /** A secret of the device, which lets it repeat a refresh whose response it never received. */
  retryKey: tokenSchema.optional(),
});
export type RefreshSessionInput = z.infer<typeof refreshSessionSchema>;
