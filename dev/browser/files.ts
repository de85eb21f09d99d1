import type { FileStorage, Services, Sharing } from "@/platform";
import { sendMultipart } from "@/platform/sendMultipart";

const CACHE_NAME = "asimon.dev.files";

const objectUrls = new Map<string, string>();

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Recreates the object URLs of the kept files, which a page load invalidates. */
export async function loadKeptFiles(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) {
      objectUrls.set(new URL(request.url).pathname, URL.createObjectURL(await response.blob()));
    }
  }
}

export const fileStorage: FileStorage = {
  keepFile: async (temporaryUri) => {
    const fileKey = `/${crypto.randomUUID()}`;
    const blob = await readBlob(temporaryUri);
    await (await caches.open(CACHE_NAME)).put(fileKey, new Response(blob));
    objectUrls.set(fileKey, URL.createObjectURL(blob));
    return fileKey;
  },
  getFileUri: (fileKey) => objectUrls.get(fileKey) ?? fileKey,
  deleteFile: async (fileKey) => {
    await (await caches.open(CACHE_NAME)).delete(fileKey);
  },
  deleteAllFiles: async () => {
    await caches.delete(CACHE_NAME);
  },
};

export const uploadFile: Services["uploadFile"] = async (upload) => {
  const form = new FormData();
  form.append(upload.fieldName, await readBlob(upload.fileUri), upload.fieldName);
  return sendMultipart(upload, form);
};

function downloadFile(href: string, fileName: string): void {
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
}

/** Instead of opening a share sheet, the preview copies links and downloads files. */
export const sharing: Sharing = {
  shareLink: ({ url }) => navigator.clipboard.writeText(url),
  shareImage: async ({ uri }) => downloadFile(uri, "asimon-insight.png"),
  shareJsonFile: async ({ fileName, json }) =>
    downloadFile(URL.createObjectURL(new Blob([json], { type: "application/json" })), fileName),
};
