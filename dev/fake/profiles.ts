import type { FakeRoute } from "./route";

export const profileRoutes: FakeRoute[] = [];
