import type { TileState, WidgetDoor, WidgetTexts } from './widget-storage';

export interface WidgetTile extends WidgetDoor {
  status: 'ready' | 'opening' | 'opened' | 'failed';
  label: string;
}

/** What a widget shows: its doors, or a prompt that opens the app. */
export type WidgetView =
  | { type: 'doors'; tiles: WidgetTile[] }
  | { type: 'signedOut' | 'noDoors'; title: string; message: string };

function buildTile(texts: WidgetTexts, door: WidgetDoor, state: TileState): WidgetTile {
  return {
    ...door,
    status: state === 'ready' || state === 'opening' || state === 'opened' ? state : 'failed',
    label: (door.kind === 'lift' ? texts.liftStates : texts.states)[state],
  };
}

/** `doors` is undefined when signed out. A door without an entry in `states` is ready. */
export function buildWidgetView(
  texts: WidgetTexts,
  doors: WidgetDoor[] | undefined,
  states?: ReadonlyMap<string, TileState>,
): WidgetView {
  if (!doors) return { type: 'signedOut', ...texts.signedOut };
  if (doors.length === 0) return { type: 'noDoors', ...texts.noDoors };
  return {
    type: 'doors',
    tiles: doors.map((door) => buildTile(texts, door, states?.get(door.id) ?? 'ready')),
  };
}

/** Two tiles to a row. */
export function splitIntoRows(tiles: WidgetTile[]): WidgetTile[][] {
  return [tiles.slice(0, 2), tiles.slice(2)].filter((row) => row.length > 0);
}
