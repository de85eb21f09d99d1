import type { FakeRoute } from "./route";

export const statsRoutes: FakeRoute[] = [];
