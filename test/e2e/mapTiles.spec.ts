import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';
import { FileSource, PMTiles } from 'pmtiles';

test('the bundled tiles hold no boundary layer', async () => {
  const file = new File([await readFile('assets/map/india.pmtiles')], 'india.pmtiles');

  const metadata = await new PMTiles(new FileSource(file)).getMetadata();

  const layerNames = metadata.vector_layers.map((layer) => layer.id).sort();
  expect(layerNames).toEqual(['labels', 'lakes', 'ocean', 'railways', 'rivers', 'roads', 'urban']);
});
