import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import glyphsAsset from '../assets/map/glyphs.pbf';
import tilesAsset from '../assets/map/india.pmtiles';
import { MAP_FONT_STACK } from '../core/mapStyle';
import { createPinMap } from '../ui/map/createPinMap';

/** MapLibre reads tiles by byte range, which Android's packaged assets do not support. */
async function extractAsset(assetId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`asset ${name} has no local file`);
  return localUri;
}

/** Copies the glyphs to the path that MapLibre derives from the returned template. */
async function installGlyphs(): Promise<string> {
  const glyphsFile = new File(Paths.cache, MAP_FONT_STACK, '0-255.pbf');
  glyphsFile.parentDirectory.create({ idempotent: true });
  await new File(await extractAsset(glyphsAsset)).copy(glyphsFile, { overwrite: true });
  return `${Paths.cache.uri}{fontstack}/{range}.pbf`;
}

export const NativePinMap = createPinMap(async () => {
  const [{ NativeMapCanvas }, tiles, glyphs] = await Promise.all([
    import('./MapCanvas'),
    extractAsset(tilesAsset),
    installGlyphs(),
  ]);
  return { Canvas: NativeMapCanvas, urls: { tiles, glyphs } };
});
