const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_INPUT_PIXELS = 25_000_000;
const THUMBNAIL_SIZE_PX = 160;
const THUMBNAIL_QUALITY = 65;

/** A square JPEG thumbnail of `bytes`, or null if they are not a complete JPEG. */
const createThumbnail = async bytes => {
  // Checked first so that uploaded bytes never reach the decoders of other formats.
  if (!JPEG_SIGNATURE.equals(bytes.subarray(0, JPEG_SIGNATURE.length))) {
    return null;
  }
  const { default: sharp } = await import('sharp');
  // The default of failOn, 'warning', rejects the slightly irregular JPEGs of some phone cameras.
  return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_INPUT_PIXELS })
    .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX)
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer()
    .catch(() => null);
};

export { createThumbnail };
