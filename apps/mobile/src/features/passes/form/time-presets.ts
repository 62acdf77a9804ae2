import { DAY_MS, MINUTE_MS, SECOND_MS } from '@serambi/contracts/common';
import {
  DELIVERY_PASS_DURATION_MS,
  GUEST_PASS_DURATION_MS,
  type PassKind,
  type PassWindow,
  parseEstateTime,
  toEstateDate,
} from '@serambi/contracts/passes';

/** `delivery` and `visit` start now and last the default duration of their kind of pass. */
export type TimePreset = 'delivery' | 'visit' | 'today' | 'tomorrow';

/** The first preset is the default. */
export function listPresets(kind: PassKind): [TimePreset, ...TimePreset[]] {
  return kind === 'delivery' ? ['delivery', 'today', 'tomorrow'] : ['visit', 'today', 'tomorrow'];
}

function createWindow(startMs: number, endMs: number): PassWindow {
  return { startsAt: new Date(startMs).toISOString(), endsAt: new Date(endMs).toISOString() };
}

export function getPresetWindow(preset: TimePreset, nowMs: number): PassWindow {
  const minuteStartMs = nowMs - (nowMs % MINUTE_MS);
  const midnightMs = parseEstateTime(toEstateDate(nowMs)) + DAY_MS;
  switch (preset) {
    case 'delivery':
      return createWindow(minuteStartMs, minuteStartMs + DELIVERY_PASS_DURATION_MS);
    case 'visit':
      return createWindow(minuteStartMs, minuteStartMs + GUEST_PASS_DURATION_MS);
    case 'today':
      return createWindow(minuteStartMs, midnightMs - SECOND_MS);
    case 'tomorrow':
      return createWindow(midnightMs, midnightMs + DAY_MS - SECOND_MS);
  }
}

/** Keeps the end, unless the new start has passed it. The window then keeps its duration. */
export function moveWindowStart(window: PassWindow, startMs: number): PassWindow {
  const endMs = Date.parse(window.endsAt);
  if (startMs < endMs) return createWindow(startMs, endMs);
  const durationMs = endMs - Date.parse(window.startsAt);
  return createWindow(startMs, startMs + (durationMs > 0 ? durationMs : GUEST_PASS_DURATION_MS));
}
