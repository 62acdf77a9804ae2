import { randomBytes, randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { PASS_CODE_PREFIX, type Pass } from '@serambi/contracts/passes';
import { Keyring } from '../../common/crypto/keyring';
import { getViolatedConstraint } from '../../common/database/query-helpers';
import { Config } from '../../config';
import { type PassRow, SHORT_CODE_CONSTRAINT } from './passes.tables';

const SECRET_BYTES = 16;
const SHORT_CODE_DIGITS = 8;
const MAX_SHORT_CODE_ATTEMPTS = 10;

type CredentialColumns = Pick<
  PassRow,
  'codeHash' | 'linkTokenHash' | 'shortCodeHash' | 'encryptedCredentials'
>;

export type SharedCredentials = Pick<Pass, 'code' | 'shortCode' | 'url'>;

type PassSecrets = Record<'code' | 'shortCode' | 'linkToken', string>;

export function generateSecrets(): PassSecrets {
  const bytes = randomBytes(2 * SECRET_BYTES);
  const code = PASS_CODE_PREFIX + bytes.toString('hex', 0, SECRET_BYTES).toUpperCase();
  // Chat apps drop a trailing - or _ from a link, so the token is hexadecimal.
  const linkToken = bytes.toString('hex', SECRET_BYTES);
  const shortCode = String(randomInt(10 ** SHORT_CODE_DIGITS)).padStart(SHORT_CODE_DIGITS, '0');
  return { code, shortCode, linkToken };
}

/** Runs `saveCredentials` again when a short code that it generated is already in use. */
export async function retryShortCodeCollision<Result>(
  saveCredentials: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await saveCredentials();
    } catch (error) {
      const isCollision = getViolatedConstraint(error) === SHORT_CODE_CONSTRAINT;
      if (!isCollision || attemptCount === MAX_SHORT_CODE_ATTEMPTS) throw error;
    }
  }
}

/** A pass's three credentials are found by keyed hash, and stored encrypted for sharing again. */
@Injectable()
export class PassCredentials {
  constructor(
    private readonly keyring: Keyring,
    private readonly config: Config,
  ) {}

  generateColumns(
    estateId: string,
    { code, shortCode, linkToken }: PassSecrets = generateSecrets(),
  ): CredentialColumns {
    return {
      codeHash: this.hashCode(code),
      linkTokenHash: this.hashLinkToken(linkToken),
      shortCodeHash: this.hashShortCode(estateId, shortCode),
      encryptedCredentials: this.keyring.encryptText([code, shortCode, linkToken].join(' ')),
    };
  }

  decryptCredentials(row: Pick<PassRow, 'encryptedCredentials'>): SharedCredentials {
    const text = this.keyring.decryptText(row.encryptedCredentials);
    const [code, shortCode, linkToken] = text.split(' ') as [string, string, string];
    return this.formatSecrets({ code, shortCode, linkToken });
  }

  formatSecrets({ code, shortCode, linkToken }: PassSecrets): SharedCredentials {
    return { code, shortCode, url: `${this.config.publicUrl}/p/${linkToken}` };
  }

  hashCode(code: string): string {
    return this.keyring.hashValue('pass-code', code);
  }

  hashLinkToken(linkToken: string): string {
    return this.keyring.hashValue('pass-link', linkToken);
  }

  hashShortCode(estateId: string, shortCode: string): string {
    return this.keyring.hashValue('pass-short-code', `${estateId}:${shortCode}`);
  }
}
