import sharp from "sharp";

export function createImage({
  width = 64,
  height = 48,
  format = "jpeg",
  background = "teal",
} = {}) {
  return sharp({ create: { width, height, channels: 4, background } })
    .toFormat(format)
    .toBuffer();
}

/**
 * A 4000 × 3000 JPEG with EXIF orientation 6 and GPS tags. The stored image is blue with a red
 * left half, so the upright image has a red top half.
 */
export function createCameraPhoto() {
  return sharp({ create: { width: 2000, height: 3000, channels: 3, background: "red" } })
    .extend({ right: 2000, background: "blue" })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "32/1 4/1 0/1" } })
    .jpeg()
    .toBuffer();
}

/** An image with a valid header and half of its pixel data. */
export async function createTruncatedImage({ format = "jpeg" } = {}) {
  const noise = { type: "gaussian", mean: 128, sigma: 30 };
  const image = await sharp({ create: { width: 200, height: 200, channels: 3, noise } })
    .toFormat(format)
    .toBuffer();
  return image.subarray(0, Math.floor(image.length / 2));
}
