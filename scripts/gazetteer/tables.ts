import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../server/data/gazetteer');

/** Reads a file given relative to the generator's directory. */
export function readInput(relativePath: string): Buffer {
  return readFileSync(path.join(__dirname, relativePath));
}

/** Reads tab-separated rows. A row may omit its trailing empty cells. */
export function readRows(relativePath: string): string[][] {
  return readInput(relativePath)
    .toString()
    .split(/\r?\n/)
    .filter((line) => line !== '')
    .map((line) => line.split('\t'));
}

/** Reads the rows of a hand-edited table in `data/`, without its header. */
export function readCuratedRows(fileName: string): string[][] {
  return readRows(`data/${fileName}`).slice(1);
}

export function splitList(cell = ''): string[] {
  return cell.split(';').filter((item) => item !== '');
}

export function writeRows(fileName: string, rows: (string | number)[][]): void {
  const lines = rows.map((row) => `${row.join('\t').trimEnd()}\n`);
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), lines.join(''));
  console.log(`Wrote ${rows.length} rows to ${fileName}`);
}
