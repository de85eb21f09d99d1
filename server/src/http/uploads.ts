import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { promisify } from "node:util";
import type { Request, Response } from "express";
import multer from "multer";
import { ApiError, type ErrorCode } from "./errors.ts";

export interface UploadLimit {
  maxByteCount: number;
  tooLargeCode: ErrorCode;
}

const MAX_FIELD_COUNT = 8;
const MAX_FIELD_BYTE_COUNT = 1024;

/** Streams the request's `file` part to a temporary file. */
export async function receiveUpload(
  request: Request,
  response: Response,
  { maxByteCount, tooLargeCode }: UploadLimit,
): Promise<void> {
  const parseMultipart = multer({
    dest: tmpdir(),
    limits: { fileSize: maxByteCount, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTE_COUNT },
  }).single("file");
  try {
    await promisify(parseMultipart)(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE") {
      throw new ApiError(tooLargeCode, `file must be at most ${maxByteCount} bytes`);
    }
    throw new ApiError("invalid_request", "body must be multipart/form-data with one file part");
  }
}

/** Returns the path of the uploaded file, which exists until the route's handler returns. */
export function getUploadPath(request: Request): string {
  if (!request.file) throw new ApiError("invalid_request", 'the "file" part is required');
  return request.file.path;
}

export async function removeUpload(request: Request): Promise<void> {
  if (request.file) await rm(request.file.path, { force: true });
}
