import type { FakeRoute } from "./route";

export const notificationRoutes: FakeRoute[] = [];
