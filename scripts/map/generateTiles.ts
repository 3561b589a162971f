import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readLabels } from './labels';

const OUTPUT_PATH = path.join(__dirname, '../../assets/map/india.pmtiles');
const INDIA_BOUNDS = ['67.5', '6', '98', '37.5'];
/** The app shows one scale, which MapLibre overzooms from this level. */
const TILE_ZOOM = 9;

/**
 * Natural Earth files by tile layer. Boundaries and country polygons must stay out: they differ
 * from India's official map.
 */
const SHAPEFILES = {
  ocean: 'physical/ne_10m_ocean.shp',
  lakes: 'physical/ne_10m_lakes.shp',
  rivers: 'physical/ne_10m_rivers_lake_centerlines.shp',
  urban: 'cultural/ne_10m_urban_areas.shp',
  roads: 'cultural/ne_10m_roads.shp',
  railways: 'cultural/ne_10m_railroads.shp',
};

function runOgr2ogr(...parameters: string[]): void {
  execFileSync('ogr2ogr', parameters, { stdio: 'inherit' });
}

function appendNaturalEarthLayers(packagePath: string): void {
  const environmentDirectory = process.env.CONDA_PREFIX;
  if (!environmentDirectory) throw new Error('CONDA_PREFIX is unset: activate environment.yml');
  const dataDirectory = path.join(environmentDirectory, 'share/cartopy/shapefiles/natural_earth');
  for (const [layer, shapefile] of Object.entries(SHAPEFILES)) {
    const options = ['-nln', layer, '-nlt', 'PROMOTE_TO_MULTI', '-clipsrc', ...INDIA_BOUNDS];
    const sourcePath = path.join(dataDirectory, shapefile);
    runOgr2ogr('-update', '-select', '', ...options, packagePath, sourcePath);
  }
}

function writeLabels(geoJsonPath: string): void {
  const features = readLabels().map(({ name, rank, point }) => ({
    type: 'Feature',
    properties: { name, rank },
    geometry: { type: 'Point', coordinates: [point.lon, point.lat] },
  }));
  writeFileSync(geoJsonPath, JSON.stringify({ type: 'FeatureCollection', features }));
}

const workDirectory = mkdtempSync(path.join(tmpdir(), 'aaspaas-map-'));
try {
  const labelsPath = path.join(workDirectory, 'labels.geojson');
  const packagePath = path.join(workDirectory, 'layers.gpkg');
  const tilesPath = path.join(workDirectory, 'india.pmtiles');
  writeLabels(labelsPath);
  runOgr2ogr('-nln', 'labels', packagePath, labelsPath);
  appendNaturalEarthLayers(packagePath);
  const tileOptions = [`MINZOOM=${TILE_ZOOM}`, `MAXZOOM=${TILE_ZOOM}`, 'EXTENT=8192'];
  runOgr2ogr(...tileOptions.flatMap((option) => ['-dsco', option]), tilesPath, packagePath);
  copyFileSync(tilesPath, OUTPUT_PATH);
} finally {
  rmSync(workDirectory, { recursive: true });
}
