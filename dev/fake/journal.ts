import type { FakeRoute } from "./route";

export const journalRoutes: FakeRoute[] = [];
