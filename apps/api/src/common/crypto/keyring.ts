import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  type KeyObject,
  randomBytes,
} from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Config } from '../../config';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

function deriveKey(secretKey: string, purpose: string): KeyObject {
  return createSecretKey(Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32)));
}

/** Keyed hashing and encryption under keys derived from `Config.secretKey`. */
@Injectable()
export class Keyring {
  private readonly hashKey: KeyObject;
  private readonly encryptionKey: KeyObject;

  constructor(config: Config) {
    this.hashKey = deriveKey(config.secretKey, 'hash');
    this.encryptionKey = deriveKey(config.secretKey, 'encryption');
  }

  /** `purpose` separates the uses of one value, such as a code and a rate limit key. */
  hashValue(purpose: string, value: string): string {
    return createHmac('sha256', this.hashKey).update(`${purpose}:${value}`).digest('base64url');
  }

  encryptText(text: string): string {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(CIPHER, this.encryptionKey, iv);
    const parts = [iv, cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString('base64url');
  }

  decryptText(ciphertext: string): string {
    const bytes = Buffer.from(ciphertext, 'base64url');
    const decipher = createDecipheriv(CIPHER, this.encryptionKey, bytes.subarray(0, IV_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const parts = [decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()];
    return Buffer.concat(parts).toString();
  }
}
