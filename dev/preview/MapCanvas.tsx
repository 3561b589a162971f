import axios from 'axios';
import { addProtocol, Map, type StyleSpecification } from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';
import { useEffect, useRef } from 'react';

import type { MapCanvasProps } from '../../ui/map/createPinMap';

/** Downloads the whole archive, since Metro serves no byte ranges, and returns its style address. */
export async function registerTiles(url: string): Promise<string> {
  const { data } = await axios.get<Blob>(url, { responseType: 'blob' });
  const source = new FileSource(new File([data], 'india.pmtiles'));
  const protocol = new Protocol();
  protocol.add(new PMTiles(source));
  addProtocol('pmtiles', protocol.tile);
  return source.getKey();
}

export function BrowserMapCanvas({ mapStyle, center: [lon, lat], zoom }: MapCanvasProps) {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const map = new Map({
      container,
      // The two MapLibre packages type the same JSON with different versions of the specification.
      style: mapStyle as StyleSpecification,
      center: [lon, lat],
      zoom,
      interactive: false,
      attributionControl: false,
      fadeDuration: 0,
    });
    container.setAttribute('data-testid', 'rendering-map');
    map.once('idle', () => container.setAttribute('data-testid', 'rendered-map'));
    return () => map.remove();
  }, [mapStyle, lon, lat, zoom]);

  return <div ref={containerRef} style={{ height: '100%', overflow: 'hidden' }} />;
}
