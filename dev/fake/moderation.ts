import type { FakeRoute } from "./route";

export const moderationRoutes: FakeRoute[] = [];
