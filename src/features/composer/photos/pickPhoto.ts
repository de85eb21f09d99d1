import { ImageManipulator, SaveFormat, type ImageResult } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { getServices } from "@/platform";

import type { DraftPhoto } from "../draft/draftContent";

// A JPEG of this size and quality takes at most about 3 MB, well under the server's 10 MB.
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Also converts HEIC, which the server cannot read. */
async function compressPhoto(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // The rendered image is upright; the size that the picker reports may be the rotated one.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}

/** Asks for access and a photo, and keeps a compressed copy. Rejects if it cannot be decoded. */
export async function pickPhoto(): Promise<DraftPhoto | "denied" | "cancelled"> {
  const { requestPhotoAccess, fileStorage } = getServices();
  if (!(await requestPhotoAccess())) return "denied";

  const asset = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
  if (!asset) return "cancelled";

  const { uri, width, height } = await compressPhoto(asset.uri);
  const fileKey = await fileStorage.keepFile(uri);
  return { id: null, fileKey, width, height, caption: "" };
}
