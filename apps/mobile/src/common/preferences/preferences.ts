import { type Language, languageSchema } from '@serambi/contracts/common';
import { z } from 'zod';
import type { KeyValueStorage } from '../../ports/storage';
import { parseStoredJson } from '../parse-stored-json';

const PREFERENCES_KEY = 'preferences';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', ...languageSchema.options]),
});

/** Settings of the phone, which outlast a sign-out. */
export type Preferences = z.infer<typeof preferencesSchema>;

export async function readPreferences(storage: KeyValueStorage): Promise<Preferences> {
  const json = await storage.getItem(PREFERENCES_KEY).catch(() => null);
  return parseStoredJson(json, preferencesSchema) ?? { appearance: 'system', language: 'system' };
}

export function writePreferences(
  storage: KeyValueStorage,
  preferences: Preferences,
): Promise<void> {
  return storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}

/** Resolves `system` to the first of the phone's languages that the app has. */
export function resolveLanguage(
  preference: Preferences['language'],
  deviceLocales: readonly { languageCode: string | null }[],
): Language {
  if (preference !== 'system') return preference;
  const supported = deviceLocales.flatMap(({ languageCode }) =>
    languageSchema.options.filter((language) => language === languageCode),
  );
  return supported[0] ?? 'en';
}
