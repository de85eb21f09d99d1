import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { ApiError } from "../../http/errors.ts";
import type { RateLimit } from "../../http/rateLimits.ts";
import { defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import { getUploadPath } from "../../http/body.ts";
import { processPhoto } from "../../integrations/photos/processPhoto.ts";
import { findVisibleObjectKey, insertPhoto } from "./queries.ts";
import { photoSchema } from "./schemas.ts";

const MAX_PHOTO_BYTE_COUNT = 10 * 1024 * 1024;
const UPLOAD_RATE_LIMIT: RateLimit = { name: "photo", maxCount: 60, windowSeconds: 60 * 60 };
// A photo never changes, but its audience does, so shared caches must not keep it.
const CACHE_CONTROL = "private, max-age=86400, immutable";

export const photoRoutes = [
  defineRoute({
    method: "post",
    path: "/photos",
    summary: "Upload a JPEG, PNG or WebP photo; it is stored as an upright JPEG without metadata",
    access: "author",
    rateLimit: UPLOAD_RATE_LIMIT,
    upload: { maxByteCount: MAX_PHOTO_BYTE_COUNT, tooLargeCode: "photo_too_large" },
    response: photoSchema,
    async handle({ request, viewer, services: { database, clock, photoStorage } }) {
      const { data, width, height } = await processPhoto(getUploadPath(request));
      const id = randomUUID();
      const photo = { id, objectKey: `${id}.jpg`, width, height };
      // The row comes first, so that orphan removal finds the file of a request that fails midway.
      await insertPhoto(database, viewer.id, photo, clock.getNow());
      await photoStorage.save(photo.objectKey, data);
      return photo;
    },
  }),

  defineRoute({
    method: "get",
    path: "/photos/{id}",
    summary: "Get a photo of a visible article; its owner and moderators can get any other",
    access: "public",
    params: idParamsSchema,
    contentType: "image/jpeg",
    async handle({ params, viewer, response, services: { database, photoStorage } }) {
      const objectKey = await findVisibleObjectKey(database, viewer, params.id);
      if (!objectKey) {
        throw new ApiError("not_found", `photo ${params.id} does not exist or is hidden`);
      }
      const data = await readFile(photoStorage.getPath(objectKey));
      // Express answers 304 to a request that has this ETag.
      response.set({ "Cache-Control": CACHE_CONTROL, ETag: `"${params.id}"` });
      response.vary("Authorization").type("jpeg").send(data);
    },
  }),
];
