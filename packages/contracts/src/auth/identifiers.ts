import { type PhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { createParsedSchema, normalizeTypedText } from '../common';

// Singapore's numbering plan is matched directly: library metadata lags behind new prefixes.
const SINGAPORE_NUMBER = /^(?:\+65|0065|65)?([3689]\d{7})$/;
const SINGAPORE_TOLL_FREE_NUMBER = /^(1800)(\d{3})(\d{4})$/;
const FOREIGN_NUMBER = /^\+(?!65)\d{7,15}$/;
const emailFormatSchema = z.email().max(254);

function removeSeparators(input: string): string {
  return normalizeTypedText(input).replace(/[\s()-]/g, '');
}

function parseForeignNumber(digits: string): PhoneNumber | undefined {
  return FOREIGN_NUMBER.test(digits) ? parsePhoneNumberFromString(digits) : undefined;
}

/** Returns the E.164 form of a number that can receive an SMS. */
export function parseMobile(input: string): string | null {
  const digits = removeSeparators(input);
  const localNumber = SINGAPORE_NUMBER.exec(digits)?.[1];
  if (localNumber) return /^[89]/.test(localNumber) ? `+65${localNumber}` : null;
  const foreignNumber = parseForeignNumber(digits);
  return foreignNumber?.isValid() ? foreignNumber.number : null;
}

/** Returns a number that can be dialled: E.164, or a toll-free number's national digits. */
export function parsePhone(input: string): string | null {
  const digits = removeSeparators(input);
  if (SINGAPORE_TOLL_FREE_NUMBER.test(digits)) return digits;
  const localNumber = SINGAPORE_NUMBER.exec(digits)?.[1];
  if (localNumber) return `+65${localNumber}`;
  const foreignNumber = parseForeignNumber(digits);
  return foreignNumber?.isPossible() ? foreignNumber.number : null;
}

/** Groups the digits of a parsed number: `+65 9123 4567`. */
export function formatPhone(phone: string): string {
  return (
    parseForeignNumber(phone)?.formatInternational() ??
    phone
      .replace(/^(\+65)(\d{4})(\d{4})$/, '$1 $2 $3')
      .replace(SINGAPORE_TOLL_FREE_NUMBER, '$1 $2 $3')
  );
}

export function parseEmail(input: string): string | null {
  return emailFormatSchema.safeParse(normalizeTypedText(input).toLowerCase()).data ?? null;
}

export function isEmailIdentifier(identifier: string): boolean {
  return identifier.includes('@');
}

function parseIdentifier(input: string): string | null {
  return parseMobile(input) ?? parseEmail(input);
}

export const mobileSchema = createParsedSchema(parseMobile, 'invalid_mobile');
export const phoneSchema = createParsedSchema(parsePhone, 'invalid_phone');
export const emailSchema = createParsedSchema(parseEmail, 'invalid_email');
export const identifierSchema = createParsedSchema(parseIdentifier, 'invalid_identifier');
