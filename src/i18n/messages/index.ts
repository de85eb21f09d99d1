import { account } from "./account";
import { article } from "./article";
import { common } from "./common";
import { composer } from "./composer";
import { dates } from "./dates";
import { discussion } from "./discussion";
import { errors } from "./errors";
import { feed } from "./feed";
import { insight } from "./insight";
import { journal } from "./journal";
import { moderation } from "./moderation";
import { myArticles } from "./myArticles";
import { notifications } from "./notifications";
import { onboarding } from "./onboarding";
import { privacy } from "./privacy";
import { profile } from "./profile";
import { rules } from "./rules";
import { safety } from "./safety";
import { settings } from "./settings";
import { share } from "./share";
import { signIn } from "./signIn";
import { speech } from "./speech";
import { stats } from "./stats";
import { topics } from "./topics";
import { writeQueue } from "./writeQueue";

export const MESSAGES = {
  account,
  article,
  common,
  composer,
  dates,
  discussion,
  errors,
  feed,
  insight,
  journal,
  moderation,
  myArticles,
  notifications,
  onboarding,
  privacy,
  profile,
  rules,
  safety,
  settings,
  share,
  signIn,
  speech,
  stats,
  topics,
  writeQueue,
};
