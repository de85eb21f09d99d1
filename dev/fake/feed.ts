import type { FakeRoute } from "./route";

export const feedRoutes: FakeRoute[] = [];
