import { Asset } from 'expo-asset';

import glyphsAsset from '../../assets/map/glyphs.pbf';
import tilesAsset from '../../assets/map/india.pmtiles';
import { createPinMap } from '../../ui/map/createPinMap';

/** Draws the phone's style and tiles with MapLibre GL JS. */
export const BrowserPinMap = createPinMap(async () => {
  const { BrowserMapCanvas, registerTiles } = await import('./MapCanvas');
  const glyphsUrl = new URL(Asset.fromModule(glyphsAsset).uri, location.origin);
  return {
    Canvas: BrowserMapCanvas,
    urls: {
      tiles: await registerTiles(Asset.fromModule(tilesAsset).uri),
      // There is one glyph file, so the required tokens go in the fragment, which is not sent.
      glyphs: `${glyphsUrl.href}#{fontstack}/{range}`,
    },
  };
});
