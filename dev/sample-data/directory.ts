import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Backend } from '../backend/backend';
import type { SampleDataContext } from '.';

/** The entries of each city lie around this point. */
const CITY_ANCHORS = [
  { city: 'Lucknow', lat: 26.8537, lon: 80.9986 },
  { city: 'Pune', lat: 18.5074, lon: 73.8076 },
  { city: 'Delhi', lat: 28.6139, lon: 77.209 },
  { city: 'Mumbai', lat: 19.1, lon: 72.86 },
  { city: 'Bengaluru', lat: 12.9716, lon: 77.5946 },
  { city: 'Hyderabad', lat: 17.4, lon: 78.45 },
  { city: 'Chennai', lat: 13.05, lon: 80.22 },
  { city: 'Kolkata', lat: 22.55, lon: 88.36 },
];

/** Invented: type, name, Hindi name, km north and km east of the anchor, and whether it has a phone. */
const SAMPLE_ENTRIES = [
  ['police', 'Vikalp Chowk Police Station', 'विकल्प चौक थाना', 0.6, 0.5, true],
  ['police', 'Riverside Police Outpost', 'नदी किनारा पुलिस चौकी', -1.5, 1.2, true],
  ['police', 'Ashoka Road Women’s Police Station', 'अशोक रोड महिला थाना', 2.4, -2, true],
  ['police', 'Old Market Police Post', 'पुराना बाज़ार पुलिस चौकी', -3.1, -2.6, false],
  ['hospital', 'Arogya Tara Hospital', 'आरोग्य तारा अस्पताल', -0.9, -0.8, true],
  ['hospital', 'Nav Prabhat Trauma Centre', 'नव प्रभात ट्रॉमा सेंटर', 2.2, 1.4, true],
  ['hospital', 'Kilkari Mother and Child Hospital', 'किलकारी जच्चा-बच्चा अस्पताल', 1, -3.2, true],
  ['hospital', 'Neem Chhaya Community Health Centre', 'नीम छाया स्वास्थ्य केंद्र', -4, 1.9, false],
  ['hospital', 'Hridaya Jyoti Heart Institute', 'हृदय ज्योति हार्ट इंस्टीट्यूट', 5.2, 3, true],
  ['fire', 'Sector 4 Fire Station', 'सेक्टर 4 फ़ायर स्टेशन', 1.7, -1.3, true],
  ['fire', 'Mandi Road Fire Post', 'मंडी रोड फ़ायर चौकी', -3.6, 2.8, false],
  ['ambulance', 'Seva Rath Ambulance Service', 'सेवा रथ एम्बुलेंस', 1.1, 1, true],
] as const;

/** Close enough for both axes at India's latitudes. */
const DEGREES_PER_KM = 0.0095;

/** No subscriber number starts with 0 after its area code, so this one cannot ring. */
const buildUnassignedPhone = (index: number) => `0522 0000${100 + index}`;

/** Runs `import-directory` on a sheet with the given lines, the header included. */
export async function importSheet(backend: Backend, lines: string[]): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'aaspaas-directory-'));
  try {
    const sheetPath = path.join(directory, 'sheet.csv');
    await writeFile(sheetPath, lines.join('\n'));
    await backend.runCommand('import-directory', sheetPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}

export async function seedDirectory({
  backend,
}: Pick<SampleDataContext, 'backend'>): Promise<void> {
  const lines = CITY_ANCHORS.flatMap(({ city, lat, lon }) =>
    SAMPLE_ENTRIES.map(([type, name, nameHi, northKm, eastKm, hasPhone], index) => {
      const phone = hasPhone ? buildUnassignedPhone(index) : '';
      const point = [lat + northKm * DEGREES_PER_KM, lon + eastKm * DEGREES_PER_KM];
      return [type, name, nameHi, phone, `${index + 1} Sample Marg`, city, ...point].join(',');
    }),
  );
  await importSheet(backend, ['type,name,name_hi,phone,address,city,lat,lon', ...lines]);
}
