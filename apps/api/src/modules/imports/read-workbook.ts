import { MEGABYTE } from '@serambi/contracts/files';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { ProblemError } from '../../common/errors/problem-error';
import type { Sheet } from './sheet';

const MAX_EXPANDED_BYTES = 40 * MEGABYTE;
const MAX_PART_COUNT = 1000;
const MAX_CELL_COUNT = 4_000_000;
/** Deflate expands at most 1,032 times, so a chunk overshoots the limit by at most 8 MB. */
const INPUT_CHUNK_BYTES = 8 * 1024;
const NAMESPACE_ATTRIBUTE = /xmlns:r="[\w:/.]{1,80}\/relationships"/g;
const REFERENCE_ATTRIBUTE = /\br\s*=\s*["']([^"']{0,20})/g;

function assertWithinLimit(count: number, limit: number, unit: string): void {
  if (count <= limit) return;
  throw new ProblemError(
    'import_workbook_too_large',
    `file must expand to at most ${limit} ${unit}`,
  );
}

/** Counts the bytes as they are inflated, because the sizes that an archive declares can be false. */
function extractXmlParts(archive: Buffer): Record<string, Buffer> {
  const chunksByName = new Map<string, Uint8Array[]>();
  let byteCount = 0;
  const unzip = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    assertWithinLimit(chunksByName.set(file.name, chunks).size, MAX_PART_COUNT, 'parts');
    file.ondata = (error, chunk) => {
      if (error) throw error;
      byteCount += chunk.length;
      assertWithinLimit(byteCount, MAX_EXPANDED_BYTES, 'bytes');
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < archive.length; start += INPUT_CHUNK_BYTES) {
    const end = start + INPUT_CHUNK_BYTES;
    unzip.push(archive.subarray(start, end), end >= archive.length);
  }
  return Object.fromEntries(
    [...chunksByName].map(([name, chunks]) => [name, Buffer.concat(chunks)]),
  );
}

/** The reader allocates every cell up to the last one, so one cell at XFD1048576 is a bomb too. */
function countGridCells(xml: Buffer): number {
  if (!xml.includes('sheetData')) return 0;
  const text = xml.toString().replace(NAMESPACE_ATTRIBUTE, '');
  let rowCount = 0;
  let columnCount = 1;
  for (const [, reference = ''] of text.matchAll(REFERENCE_ATTRIBUTE)) {
    const [, letters = '', row = 'Infinity'] = /^([A-Z]{0,3})(\d{1,7})$/.exec(reference) ?? [];
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    rowCount = Math.max(rowCount, Number(row), 1);
    columnCount = Math.max(columnCount, column);
  }
  return rowCount * columnCount;
}

function formatCell(cell: unknown): string {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');
}

export async function readWorkbook(archive: Buffer): Promise<Sheet[]> {
  try {
    const parts = extractXmlParts(archive);
    const cellCount = Object.values(parts).reduce((sum, xml) => sum + countGridCells(xml), 0);
    assertWithinLimit(cellCount, MAX_CELL_COUNT, 'cells');
    // The reader gets an archive of the measured parts, so it cannot find any others.
    const sheets = await readExcelFile(Buffer.from(zipSync(parts, { level: 0 })));
    return sheets.map(({ data }) => ({
      rows: data.flatMap((cells, index) =>
        cells.some((cell) => cell !== null) ? { row: index + 1, cells: cells.map(formatCell) } : [],
      ),
    }));
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    throw new ProblemError('import_unreadable', 'file cannot be read as an XLSX workbook');
  }
}
