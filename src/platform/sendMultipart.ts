import type { FileUpload, Services } from "./services";

/**
 * Sends `form`, which holds the upload's file part, with its text fields. It uses XMLHttpRequest
 * because fetch reports no progress, and expo-file-system's upload fails after 60 seconds without
 * a response, which is less than a transcription takes.
 */
export function sendMultipart(
  upload: FileUpload,
  form: FormData,
): ReturnType<Services["uploadFile"]> {
  Object.entries(upload.fields ?? {}).forEach(([name, value]) => form.append(name, value));

  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error(`Upload to ${upload.url} received no response`));
    if (upload.signal?.aborted) return fail();

    const request = new XMLHttpRequest();
    request.open("POST", upload.url);
    // Also replaces the 60-second idle timeout of iOS.
    request.timeout = upload.timeoutMs ?? 0;
    Object.entries(upload.headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.upload.onprogress = ({ loaded, total }) => upload.onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = fail;
    request.ontimeout = fail;
    request.onabort = fail;
    upload.signal?.addEventListener("abort", () => request.abort());
    request.send(form);
  });
}
