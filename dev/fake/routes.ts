import { accountRoutes } from "./account";
import { articleRoutes } from "./articles";
import { authRoutes } from "./auth";
import { discussionRoutes } from "./discussions";
import { draftRoutes } from "./drafts";
import { feedRoutes } from "./feed";
import { followRoutes } from "./follows";
import { insightRoutes } from "./insights";
import { journalRoutes } from "./journal";
import { linkRoutes } from "./links";
import { meRoutes } from "./me";
import { moderationRoutes } from "./moderation";
import { notificationRoutes } from "./notifications";
import { photoRoutes } from "./photos";
import { profileRoutes } from "./profiles";
import { replyRoutes } from "./replies";
import { safetyRoutes } from "./safety";
import { speechRoutes } from "./speech";
import { statsRoutes } from "./stats";
import type { FakeRoute } from "./route";

export const FAKE_ROUTES: FakeRoute[] = [
  ...authRoutes,
  ...meRoutes,
  ...feedRoutes,
  ...articleRoutes,
  ...profileRoutes,
  ...followRoutes,
  ...insightRoutes,
  ...replyRoutes,
  ...discussionRoutes,
  ...journalRoutes,
  ...linkRoutes,
  ...draftRoutes,
  ...photoRoutes,
  ...speechRoutes,
  ...statsRoutes,
  ...safetyRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...accountRoutes,
];
