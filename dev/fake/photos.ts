import type { FakeRoute } from "./route";

export const photoRoutes: FakeRoute[] = [];
