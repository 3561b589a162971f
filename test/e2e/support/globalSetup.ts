import { buildServer } from '../../../dev/backend/server';
import { exportPreview } from './previewExport';

/** `E2E_SKIP_BUILD` lists the builds to reuse even when they are stale: `server`, `preview`. */
export default function buildServerAndPreview() {
  const skippedBuilds = process.env.E2E_SKIP_BUILD?.split(',') ?? [];
  if (!skippedBuilds.includes('server')) buildServer();
  if (!skippedBuilds.includes('preview')) exportPreview();
}
