import { accountRoutes } from "./features/account/routes.ts";
import { articleRoutes } from "./features/articles/routes.ts";
import { authRoutes } from "./features/auth/routes.ts";
import { blockRoutes } from "./features/blocks/routes.ts";
import { discussionRoutes } from "./features/discussions/routes.ts";
import { draftRoutes } from "./features/drafts/routes.ts";
import { feedRoutes } from "./features/feed/routes.ts";
import { followRoutes } from "./features/follows/routes.ts";
import { insightRoutes } from "./features/insights/routes.ts";
import { journalRoutes } from "./features/journal/routes.ts";
import { linkRoutes } from "./features/links/routes.ts";
import { meRoutes } from "./features/me/routes.ts";
import { moderationRoutes } from "./features/moderation/routes.ts";
import { notificationRoutes } from "./features/notifications/routes.ts";
import { photoRoutes } from "./features/photos/routes.ts";
import { profileRoutes } from "./features/profiles/routes.ts";
import { readEventRoutes } from "./features/readEvents/routes.ts";
import { replyRoutes } from "./features/replies/routes.ts";
import { reportRoutes } from "./features/reports/routes.ts";
import { speechRoutes } from "./features/speech/routes.ts";
import { statsRoutes } from "./features/stats/routes.ts";
import { statusRoutes } from "./features/status/routes.ts";
import type { Route } from "./http/route.ts";

export const routes: Route[] = [
  ...accountRoutes,
  ...articleRoutes,
  ...authRoutes,
  ...blockRoutes,
  ...discussionRoutes,
  ...draftRoutes,
  ...feedRoutes,
  ...followRoutes,
  ...insightRoutes,
  ...journalRoutes,
  ...linkRoutes,
  ...meRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...photoRoutes,
  ...profileRoutes,
  ...readEventRoutes,
  ...replyRoutes,
  ...reportRoutes,
  ...speechRoutes,
  ...statsRoutes,
  ...statusRoutes,
];
