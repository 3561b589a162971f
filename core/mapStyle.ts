import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';

import type { Point } from './geo';

/** The tiles have no streets, so a closer view would be empty. */
export const MAP_ZOOM = 11.2;
export const MAP_FONT_STACK = 'Figtree';

export interface MapUrls {
  tiles: string;
  /** A template with the tokens `{fontstack}` and `{range}`. */
  glyphs: string;
}

const lightColors = {
  land: '#E9F0E1',
  urban: '#F1EBDD',
  water: '#B5DDEE',
  road: '#FFFFFF',
  roadCasing: '#DDD2BD',
  railway: '#B4BDC9',
  label: '#46607E',
  pin: '#D13B30',
  pinOutline: '#FFFFFF',
};

type MapColors = typeof lightColors;

const darkColors: MapColors = {
  land: '#12303F',
  urban: '#1A355C',
  water: '#0F4C75',
  road: '#3F5F8C',
  roadCasing: '#132A4C',
  railway: '#55709A',
  label: '#C2CEE0',
  pin: '#F0584D',
  pinOutline: '#FFFFFF',
};

/** The MapLibre style of the bundled tiles, with a pin at `point`. */
export function buildMapStyle(point: Point, urls: MapUrls, isDark: boolean): StyleSpecification {
  const colors = isDark ? darkColors : lightColors;
  return {
    version: 8,
    glyphs: urls.glyphs,
    sources: {
      india: { type: 'vector', url: `pmtiles://${urls.tiles}` },
      pin: { type: 'geojson', data: { type: 'Point', coordinates: [point.lon, point.lat] } },
    },
    layers: [...buildGroundLayers(colors), buildLabelLayer(colors), ...buildPinLayers(colors)],
  };
}

function buildGroundLayers(colors: MapColors): LayerSpecification[] {
  return [
    { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
    buildFillLayer('urban', colors.urban),
    buildFillLayer('ocean', colors.water),
    buildFillLayer('lakes', colors.water),
    buildLineLayer('rivers', colors.water, 7),
    buildLineLayer('railways', colors.railway, 1.5),
    { ...buildLineLayer('roads', colors.roadCasing, 6), id: 'road-casings' },
    buildLineLayer('roads', colors.road, 4),
  ];
}

function selectTileLayer(name: string) {
  return { id: name, source: 'india', 'source-layer': name };
}

function buildFillLayer(name: string, color: string): LayerSpecification {
  return { ...selectTileLayer(name), type: 'fill', paint: { 'fill-color': color } };
}

function buildLineLayer(name: string, color: string, width: number): LayerSpecification {
  return {
    ...selectTileLayer(name),
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

function buildLabelLayer(colors: MapColors): LayerSpecification {
  return {
    ...selectTileLayer('labels'),
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONT_STACK],
      'text-size': 11.5,
      'text-max-width': 7,
      'text-padding': 3,
      // The label of the pin's own neighbourhood moves aside instead of disappearing.
      'text-variable-anchor': ['center', 'top', 'bottom'],
      'text-radial-offset': 1.7,
      'symbol-sort-key': ['get', 'rank'],
    },
    paint: { 'text-color': colors.label, 'text-halo-color': colors.urban, 'text-halo-width': 1.5 },
  };
}

function buildPinLayers(colors: MapColors): LayerSpecification[] {
  const circles = [
    { id: 'pin-halo', radius: 24, color: colors.pin, opacity: 0.16 },
    { id: 'pin-outline', radius: 12, color: colors.pinOutline, opacity: 1 },
    { id: 'pin-body', radius: 9.5, color: colors.pin, opacity: 1 },
    { id: 'pin-centre', radius: 3.5, color: colors.pinOutline, opacity: 1 },
  ];
  const circleLayers = circles.map(({ id, radius, color, opacity }): LayerSpecification => ({
    id,
    type: 'circle',
    source: 'pin',
    paint: { 'circle-radius': radius, 'circle-color': color, 'circle-opacity': opacity },
  }));
  // Circles take no part in label collision, so invisible text keeps labels from under the pin.
  const clearanceLayer: LayerSpecification = {
    id: 'pin-clearance',
    type: 'symbol',
    source: 'pin',
    layout: { 'text-field': 'O', 'text-font': [MAP_FONT_STACK], 'text-size': 18 },
    paint: { 'text-opacity': 0 },
  };
  return [...circleLayers, clearanceLayer];
}
