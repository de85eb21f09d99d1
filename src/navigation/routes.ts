import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { Schemas } from "@/api";
import type { RuleId } from "@/constants";

export type TabParamList = {
  Feed: undefined;
  Journal: undefined;
  Settings: undefined;
};

type ModerationTarget = {
  targetType: "article" | "insight" | "reply" | "user";
  targetId: string;
};

/** The navigation state is persisted as JSON, so every parameter must be serializable. */
export type RootStackParamList = {
  OnboardingLanguage: undefined;
  OnboardingAge: undefined;
  OnboardingUnderage: undefined;
  OnboardingTopics: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Article: { articleId: string; focusInsight?: boolean };
  ArticleLink: { shortCode: string };
  Discussion: { articleId: string };
  ShareInsight: { insightId: string; articleId: string };
  Profile: { userId: string };
  EditProfile: undefined;

  Composer: { draftId?: string } | undefined;
  DraftLanguage: { draftId: string };
  Published: {
    article: Pick<Schemas["Article"], "id" | "topicId" | "language" | "title" | "status">;
    isEdit: boolean;
  };
  Speak: { draftId: string };
  MyArticles: undefined;
  ArticleStats: { articleId: string };

  Notifications: undefined;
  Report: ModerationTarget & { authorId: string; authorName: string };
  Appeal: ModerationTarget;
  ModerationQueue: undefined;
  ModerationItem: ModerationTarget;
  RemoveItem: ModerationTarget & { revision: number; suggestedRuleId: RuleId | null };

  Rules: undefined;
  Privacy: undefined;
  Licences: undefined;
  BlockedUsers: undefined;
  LanguageSettings: undefined;
  TopicSettings: undefined;
  DeleteAccount: undefined;
  SignIn: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
