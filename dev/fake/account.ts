import type { FakeRoute } from "./route";

export const accountRoutes: FakeRoute[] = [];
