import type { FakeRoute } from "./route";

export const followRoutes: FakeRoute[] = [];
