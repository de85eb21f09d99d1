import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import multer from "multer";
import { ApiError, type ErrorCode } from "./errors.ts";

export interface UploadLimit {
  maxByteCount: number;
  tooLargeCode: ErrorCode;
}

const MAX_JSON_BYTE_COUNT = 256 * 1024;
const MAX_FIELD_COUNT = 8;
const MAX_FIELD_BYTE_COUNT = 1024;
// An upload's fields, part headers and boundaries.
const MAX_MULTIPART_OVERHEAD_BYTE_COUNT = 16 * 1024;

const parseJson = promisify(express.json({ limit: MAX_JSON_BYTE_COUNT }));

/** The parsers read a whole body before they refuse it, so its declared length is checked first. */
function isDeclaredLongerThan(request: Request, byteCount: number): boolean {
  return Number(request.headers["content-length"]) > byteCount;
}

/** Parses the request's JSON into `request.body`. */
export async function receiveJson(request: Request, response: Response): Promise<void> {
  if (isDeclaredLongerThan(request, MAX_JSON_BYTE_COUNT)) {
    throw new ApiError("payload_too_large", `body must be at most ${MAX_JSON_BYTE_COUNT} bytes`);
  }
  await parseJson(request, response);
}

/** Streams the request's `file` part to a temporary file, and its fields to `request.body`. */
export async function receiveUpload(
  request: Request,
  response: Response,
  { maxByteCount, tooLargeCode }: UploadLimit,
): Promise<void> {
  const tooLargeError = new ApiError(tooLargeCode, `file must be at most ${maxByteCount} bytes`);
  if (isDeclaredLongerThan(request, maxByteCount + MAX_MULTIPART_OVERHEAD_BYTE_COUNT))
    throw tooLargeError;
  const parseMultipart = multer({
    dest: tmpdir(),
    limits: { fileSize: maxByteCount, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_BYTE_COUNT },
  }).single("file");
  try {
    await promisify(parseMultipart)(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE")
      throw tooLargeError;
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
