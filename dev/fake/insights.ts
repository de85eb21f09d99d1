import type { FakeRoute } from "./route";

export const insightRoutes: FakeRoute[] = [];
