import { randomUUID } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";

import type { FileStorage, Services } from "../services";

function getStorageDirectory(): Directory {
  return new Directory(Paths.document, "attachments");
}

export function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const fileStorage: FileStorage = {
  keepFile: async (temporaryUri) => {
    const source = new File(temporaryUri);
    const fileKey = `${randomUUID()}${source.extension}`;
    const directory = getStorageDirectory();
    directory.create({ idempotent: true });
    await source.copy(new File(directory, fileKey));
    return fileKey;
  },
  getFileUri: (fileKey) => new File(getStorageDirectory(), fileKey).uri,
  deleteFile: async (fileKey) => deleteIfPresent(new File(getStorageDirectory(), fileKey)),
  deleteAllFiles: async () =>
    [getStorageDirectory(), getExportDirectory()].forEach(deleteIfPresent),
};

export const uploadFile: Services["uploadFile"] = (upload) =>
  new File(upload.fileUri).upload(upload.url, {
    uploadType: UploadType.MULTIPART,
    // A background session on iOS waits for connectivity instead of reporting the failure.
    sessionType: "foreground",
    headers: upload.headers,
    fieldName: upload.fieldName,
    mimeType: upload.mimeType,
    parameters: upload.fields,
    signal: upload.signal,
    onProgress: ({ bytesSent, totalBytes }) => upload.onProgress?.(bytesSent / totalBytes),
  });
