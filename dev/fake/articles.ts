import type { FakeRoute } from "./route";

export const articleRoutes: FakeRoute[] = [];
