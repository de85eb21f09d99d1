import { Image } from "expo-image";

import type { FileStorage } from "@/platform";

import { getPhotos, type FakePhoto } from "./fake/photos";
import type { FakeBackend } from "./fakeBackend";

/**
 * Returns the fake's services with photos that can be displayed. An image view bypasses the fake's
 * `fetch`, so each upload is copied to `fileStorage`, which keeps it until a sign-out.
 */
export function addPhotoFiles(
  { state, services }: FakeBackend,
  fileStorage: FileStorage,
): FakeBackend["services"] {
  const findPhoto = (photoId: string | undefined): FakePhoto | undefined =>
    getPhotos(state).find(({ id }) => id === photoId);

  return {
    ...services,
    uploadFile: async (upload) => {
      const response = await services.uploadFile(upload);
      const photo = findPhoto(JSON.parse(response.body).id);
      if (photo) {
        const { width, height } = await Image.loadAsync(upload.fileUri);
        const fileKey = await fileStorage.keepFile(upload.fileUri);
        Object.assign(photo, { width, height, fileKey });
      }
      return response;
    },
    getPhotoUrl: (photoId) => {
      const fileKey = findPhoto(photoId)?.fileKey;
      return fileKey ? fileStorage.getFileUri(fileKey) : services.getPhotoUrl(photoId);
    },
  };
}
