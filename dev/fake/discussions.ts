import type { FakeRoute } from "./route";

export const discussionRoutes: FakeRoute[] = [];
