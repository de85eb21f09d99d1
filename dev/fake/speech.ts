import type { FakeRoute } from "./route";

export const speechRoutes: FakeRoute[] = [];
