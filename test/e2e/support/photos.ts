/** A JPEG APP1 segment whose only tag is orientation 6 (rotate 90 degrees). */
const ROTATION_SEGMENT = Buffer.from(
  'ffe1002245786966000049492a0008000000010012010300010000000600000000000000',
  'hex',
);

/** Returns a file for a file chooser: a disc on a background that is transparent in a PNG. */
export async function drawPhoto(page, { width, height, mimeType }) {
  const dataUrl = await page.evaluate(
    ({ width, height, mimeType }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      context.fillStyle = 'orange';
      context.arc(width / 2, height / 2, Math.min(width, height) / 3, 0, 2 * Math.PI);
      context.fill();
      return canvas.toDataURL(mimeType);
    },
    { width, height, mimeType },
  );
  const name = mimeType.replace('image/', 'photo.');
  return { name, mimeType, buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

export function addExifRotation({ buffer, ...file }) {
  return {
    ...file,
    buffer: Buffer.concat([buffer.subarray(0, 2), ROTATION_SEGMENT, buffer.subarray(2)]),
  };
}

/** Decodes `buffer` in the browser. `cornerPixel` is the RGBA value at the top left. */
export function inspectImage(page, buffer) {
  return page.evaluate(
    async (bytes) => {
      const bitmap = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(bitmap, 0, 0);
      const cornerPixel = [...context.getImageData(0, 0, 1, 1).data];
      return { width: bitmap.width, height: bitmap.height, cornerPixel };
    },
    [...buffer],
  );
}
