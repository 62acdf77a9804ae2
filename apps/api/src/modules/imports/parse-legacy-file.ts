import { normalizeTypedText } from '@serambi/contracts/common';
import { formatUnitLabel, type UnitInput } from '@serambi/contracts/estates';
import type { ImportError } from '@serambi/contracts/imports';
import type { ResidentRole } from '@serambi/contracts/residents';
import {
  blockCell,
  idCell,
  mobileCell,
  RecordReader,
  roleCell,
  textCell,
  unitNumberCell,
} from './cell-types';
import { UNIT_COLUMNS } from './parse-unit-file';
import { readTable } from './read-table';

const COLUMNS = {
  id: /^(legacy|account|user|resident)?id$/,
  name: /^(full|resident)?name$/,
  mobile: /^(mobile|handphone|hp)(phone)?(no|number)?$/,
  ...UNIT_COLUMNS,
  role: /^role$/,
  doors: /^doors?$/,
};

/** The spaces in a mobile number stop a spreadsheet from rounding it. */
export const LEGACY_TEMPLATE =
  '\uFEFFid,name,mobile,block,unit,role,doors\r\nA1001,Tan Wei Ling,9123 4567,12,#05-12,owner,Main gate | Lobby\r\n';

export interface EstateLayout {
  units: (UnitInput & { id: string })[];
  doors: { id: string; name: string }[];
}

export interface LegacyRecord extends UnitInput {
  row: number;
  legacyId: string;
  name: string;
  mobile: string;
  unitId: string;
  role: ResidentRole;
  doors: EstateLayout['doors'];
}

type Reader = RecordReader<keyof typeof COLUMNS>;

function getDoorKey(name: string): string {
  return normalizeTypedText(name).toLowerCase().replace(/\s+/g, ' ');
}

function readDoors(
  reader: Reader,
  text: string,
  doorsByKey: Map<string, EstateLayout['doors'][number]>,
): EstateLayout['doors'] | null {
  const doors = new Set<EstateLayout['doors'][number]>();
  const names = text
    .split(/[|;\n]/)
    // A comma separates doors unless it is part of a door's name.
    .flatMap((part) => (doorsByKey.has(getDoorKey(part)) ? part : part.split(',')))
    .map((name) => name.trim());
  for (const name of names.filter(Boolean)) {
    const door = doorsByKey.get(getDoorKey(name));
    if (!door) return reader.addError('doors', 'unknown_door', name);
    doors.add(door);
  }
  return [...doors];
}

export async function parseLegacyFile(
  content: Buffer,
  layout: EstateLayout,
): Promise<{ records: LegacyRecord[]; errors: ImportError[] }> {
  const { records, errors } = await readTable(content, COLUMNS);
  const unitIds = new Map(layout.units.map((unit) => [formatUnitLabel(unit), unit.id]));
  const doorsByKey = new Map(layout.doors.map((door) => [getDoorKey(door.name), door]));
  const seenValues = { id: new Set<string>(), mobile: new Set<string>() };
  const requireUnique = (
    reader: Reader,
    column: keyof typeof seenValues,
    value: string | null,
  ): string | null => {
    if (value === null) return null;
    if (seenValues[column].has(value)) return reader.addError(column, 'duplicate_value');
    seenValues[column].add(value);
    return value;
  };

  const validRecords = records.flatMap((record) => {
    const reader = new RecordReader(record, errors);
    const legacyId = requireUnique(reader, 'id', reader.readCell('id', idCell));
    const name = reader.readCell('name', textCell);
    const mobile = requireUnique(reader, 'mobile', reader.readCell('mobile', mobileCell));
    const block = reader.readCell('block', blockCell);
    const number = reader.readCell('unit', unitNumberCell);
    const label = block && number && formatUnitLabel({ block, number });
    const unitId = label && (unitIds.get(label) ?? reader.addError('unit', 'unknown_unit', label));
    const role = reader.readCell('role', roleCell);
    // An unquoted list spills into further cells, whose doors would be lost.
    const doors = record.hasExtraCells
      ? reader.addError('doors', 'extra_cells')
      : readDoors(reader, record.values.doors, doorsByKey);
    return legacyId && name && mobile && block && number && unitId && role && doors
      ? { row: record.row, legacyId, name, mobile, block, number, unitId, role, doors }
      : [];
  });
  return { records: validRecords, errors };
}
