import type { FakeRoute } from "./route";

export const draftRoutes: FakeRoute[] = [];
