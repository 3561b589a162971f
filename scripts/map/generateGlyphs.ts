import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

interface Fontnik {
  range(
    options: { font: Buffer; start: number; end: number },
    callback: (error: Error | null, glyphs: Buffer) => void,
  ): void;
}

const OUTPUT_PATH = path.join(__dirname, '../../assets/map/glyphs.pbf');

// fontnik has no type declarations.
const requirePackage = createRequire(__filename);
const fontnik: Fontnik = requirePackage('fontnik');
const font = readFileSync(
  requirePackage.resolve('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf'),
);

// Every label is ASCII, so MapLibre requests only the first range.
fontnik.range({ font, start: 0, end: 255 }, (error, glyphs) => {
  if (error) throw error;
  writeFileSync(OUTPUT_PATH, glyphs);
});
