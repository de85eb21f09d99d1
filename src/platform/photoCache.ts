import { Image } from "expo-image";

/** Deletes every downloaded photo, since expo-image cannot evict a single one. */
export async function clearPhotoCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
