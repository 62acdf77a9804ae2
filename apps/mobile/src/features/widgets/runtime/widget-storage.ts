// The iOS widget reads the same keys and JSON, in WidgetStorage.swift.
import { doorKindSchema } from '@serambi/contracts/doors';
import { z } from 'zod';
import { parseStoredJson } from '../../../common/parse-stored-json';
import type { SecureStorage } from '../../../ports/storage';

const tileStateSchema = z.enum([
  'ready',
  'opening',
  'opened',
  'unreachable',
  'noConnection',
  'notAllowed',
  'failed',
]);
export type TileState = z.infer<typeof tileStateSchema>;

const stateLabelsSchema = z.record(tileStateSchema, z.string());
const promptSchema = z.object({ title: z.string(), message: z.string() });

const textsSchema = z.object({
  states: stateLabelsSchema,
  liftStates: stateLabelsSchema,
  signedOut: promptSchema,
  noDoors: promptSchema,
});
export type WidgetTexts = z.infer<typeof textsSchema>;

const doorSchema = z.object({ id: z.string(), name: z.string(), kind: doorKindSchema });
export type WidgetDoor = z.infer<typeof doorSchema>;

const accountSchema = z.object({
  serverUrl: z.string(),
  residentId: z.string(),
  sessionId: z.string(),
  /** Null until doors are chosen. */
  token: z.string().nullable(),
  doorIds: z.array(z.string()),
  /** Those of `doorIds` that are still granted to the unit. */
  doors: z.array(doorSchema),
});
export type WidgetAccount = z.infer<typeof accountSchema>;

export interface WidgetItems {
  /** Absent when signed out. The widget removes it when the server refuses its token. */
  account: WidgetAccount;
  /** Server time minus device time, from the last response to the app or the widget. */
  clockOffsetMs: number;
  texts: WidgetTexts;
}

const itemSchemas: { [Key in keyof WidgetItems]: z.ZodType<WidgetItems[Key]> } = {
  account: accountSchema,
  clockOffsetMs: z.number(),
  texts: textsSchema,
};

export async function readWidgetItem<Key extends keyof WidgetItems>(
  storage: SecureStorage,
  key: Key,
): Promise<WidgetItems[Key] | null> {
  return parseStoredJson(await storage.getItem(key), itemSchemas[key]);
}

export function writeWidgetItem<Key extends keyof WidgetItems>(
  storage: SecureStorage,
  key: Key,
  value: WidgetItems[Key] | null,
): Promise<void> {
  return value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value));
}
