import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/api/types";

import { defineFakeRoute, type FakeRoute } from "./route";
import { defineCollection } from "./state";

/** dev/fakePhotos.ts adds the file and its real size. A test has neither. */
export type FakePhoto = Schemas["PhotoSize"] & { fileKey?: string };

export const getPhotos = defineCollection<FakePhoto>("photos");

export const photoRoutes: FakeRoute[] = [
  defineFakeRoute("post", "/photos", ({ state, requireViewer }) => {
    requireViewer();
    const photo = { id: randomUUID(), width: 1600, height: 1200 };
    getPhotos(state).push(photo);
    return { ...photo, objectKey: `${photo.id}.jpg` };
  }),
];
