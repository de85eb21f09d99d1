import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import { sendMultipart } from "../sendMultipart";
import type { FileStorage, Services } from "../services";

declare global {
  // React Native's XMLHttpRequest reads such a part from its file; the DOM's types lack the overload.
  interface FormData {
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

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

export const uploadFile: Services["uploadFile"] = (upload) => {
  const form = new FormData();
  form.append(upload.fieldName, { uri: upload.fileUri, name: "upload", type: upload.mimeType });
  return sendMultipart(upload, form);
};
