import type { FakeRoute } from "./route";

export const safetyRoutes: FakeRoute[] = [];
