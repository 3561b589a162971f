export const PHOTO_MEDIA_TYPE = 'image/webp';

/** The server keeps no more than this, so a larger upload would only cost data. */
const MAX_EDGE_PIXELS = 1280;

interface Dimensions {
  width: number;
  height: number;
}

/** The edge to constrain so that a photo fits, or null when it already does. */
export function getResizeTarget({ width, height }: Dimensions): Partial<Dimensions> | null {
  if (Math.max(width, height) <= MAX_EDGE_PIXELS) return null;
  return width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS };
}

export function decodeBase64(base64: string): ArrayBuffer {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer;
}
