import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/api/types";

import { defineFakeRoute, type FakeRoute } from "./route";
import { defineCollection } from "./state";

export const getPhotos = defineCollection<Schemas["PhotoSize"]>("photos");

/** The fake keeps no pixels, so a published photo shows as its empty frame. */
export const photoRoutes: FakeRoute[] = [
  defineFakeRoute("post", "/photos", ({ state, requireViewer }) => {
    requireViewer();
    const photo = { id: randomUUID(), width: 1600, height: 1200 };
    getPhotos(state).push(photo);
    return { ...photo, objectKey: `${photo.id}.jpg` };
  }),
];
