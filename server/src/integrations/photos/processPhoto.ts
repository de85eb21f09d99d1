import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { ApiError } from "../../http/errors.ts";

interface ProcessedPhoto {
  /** JPEG bytes. */
  data: Buffer;
  width: number;
  height: number;
}

const MAX_SIDE_PIXELS = 1600;
const MAX_INPUT_PIXELS = 25_000_000;
const JPEG_QUALITY = 82;

// Hexadecimal file signatures of JPEG, PNG and WebP ("RIFF", a 4-byte length, "WEBP").
const SIGNATURES = [/^ffd8ff/, /^89504e470d0a1a0a/, /^52494646.{8}57454250/];
const SIGNATURE_BYTES = 12;

// Each upload is decoded once, so libvips's cache and worker threads would only hold memory.
sharp.cache(false);
sharp.concurrency(1);

/**
 * Re-encodes an upload, given as bytes or a file path, as an upright JPEG without metadata.
 * Throws photo_invalid or photo_too_large.
 */
export async function processPhoto(input: Buffer | string): Promise<ProcessedPhoto> {
  const bytes = typeof input === "string" ? await readFile(input) : input;

  // Check the signature first, so that sharp's other parsers (SVG, TIFF, HEIF) never see an upload.
  const signature = bytes.toString("hex", 0, SIGNATURE_BYTES);
  if (!SIGNATURES.some((pattern) => pattern.test(signature))) throwInvalidPhoto();

  // metadata() reads only the header, so it is safe without a pixel limit.
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidPhoto);
  const pixelCount = header.width * header.height;
  if (pixelCount > MAX_INPUT_PIXELS) {
    throw new ApiError(
      "photo_too_large",
      `photo must have at most ${MAX_INPUT_PIXELS} pixels, received ${pixelCount}`,
    );
  }

  // sharp rejects truncated pixel data, converts to sRGB and writes no metadata by default.
  const { data, info } = await sharp(bytes)
    .autoOrient()
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: JPEG_QUALITY, progressive: true })
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidPhoto);
  return { data, width: info.width, height: info.height };
}

function throwInvalidPhoto(): never {
  throw new ApiError("photo_invalid", "photo must be a complete JPEG, PNG or WebP image");
}
