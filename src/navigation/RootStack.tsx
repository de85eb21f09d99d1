import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { AppealScreen } from "@/screens/AppealScreen";
import { ArticleScreen } from "@/screens/ArticleScreen";
import { ArticleLinkScreen } from "@/screens/ArticleLinkScreen";
import { ArticleStatsScreen } from "@/screens/ArticleStatsScreen";
import { BlockedUsersScreen } from "@/screens/BlockedUsersScreen";
import { ComposerScreen } from "@/screens/ComposerScreen";
import { DeleteAccountScreen } from "@/screens/DeleteAccountScreen";
import { DiscussionScreen } from "@/screens/DiscussionScreen";
import { DraftLanguageScreen } from "@/screens/DraftLanguageScreen";
import { EditProfileScreen } from "@/screens/EditProfileScreen";
import { LanguageSettingsScreen } from "@/screens/LanguageSettingsScreen";
import { LicencesScreen } from "@/screens/LicencesScreen";
import { ModerationItemScreen } from "@/screens/ModerationItemScreen";
import { ModerationQueueScreen } from "@/screens/ModerationQueueScreen";
import { MyArticlesScreen } from "@/screens/MyArticlesScreen";
import { NotificationsScreen } from "@/screens/NotificationsScreen";
import { OnboardingAgeScreen } from "@/screens/OnboardingAgeScreen";
import { OnboardingLanguageScreen } from "@/screens/OnboardingLanguageScreen";
import { OnboardingTopicsScreen } from "@/screens/OnboardingTopicsScreen";
import { OnboardingUnderageScreen } from "@/screens/OnboardingUnderageScreen";
import { PrivacyScreen } from "@/screens/PrivacyScreen";
import { ProfileScreen } from "@/screens/ProfileScreen";
import { PublishedScreen } from "@/screens/PublishedScreen";
import { RemoveItemScreen } from "@/screens/RemoveItemScreen";
import { ReportScreen } from "@/screens/ReportScreen";
import { RulesScreen } from "@/screens/RulesScreen";
import { ShareInsightScreen } from "@/screens/ShareInsightScreen";
import { SignInScreen } from "@/screens/SignInScreen";
import { SpeakScreen } from "@/screens/SpeakScreen";
import { TopicSettingsScreen } from "@/screens/TopicSettingsScreen";

import type { RootStackParamList } from "./routes";
import { renderInErrorBoundary } from "./ScreenErrorBoundary";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: "transparentModal",
  animation: "fade",
};

interface RootStackProps {
  isOnboardingComplete: boolean;
}

export function RootStack({ isOnboardingComplete }: RootStackProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenLayout={renderInErrorBoundary}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? "fade" : "default" }}
    >
      {isOnboardingComplete ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Article" component={ArticleScreen} />
          <Stack.Screen name="ArticleLink" component={ArticleLinkScreen} />
          <Stack.Screen name="Discussion" component={DiscussionScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="DraftLanguage" component={DraftLanguageScreen} />
          <Stack.Screen
            name="Published"
            component={PublishedScreen}
            options={{ animation: "fade" }}
          />
          <Stack.Screen name="MyArticles" component={MyArticlesScreen} />
          <Stack.Screen name="ArticleStats" component={ArticleStatsScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="Appeal" component={AppealScreen} />
          <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
          <Stack.Screen name="ModerationItem" component={ModerationItemScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="LanguageSettings" component={LanguageSettingsScreen} />
          <Stack.Screen name="TopicSettings" component={TopicSettingsScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Group
            screenOptions={{ animation: isMotionReduced ? "fade" : "slide_from_bottom" }}
          >
            <Stack.Screen name="ShareInsight" component={ShareInsightScreen} />
            <Stack.Screen name="Composer" component={ComposerScreen} />
            <Stack.Screen name="Speak" component={SpeakScreen} />
          </Stack.Group>
          <Stack.Group screenOptions={SHEET_OPTIONS}>
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="RemoveItem" component={RemoveItemScreen} />
          </Stack.Group>
        </>
      ) : (
        <>
          <Stack.Screen name="OnboardingLanguage" component={OnboardingLanguageScreen} />
          <Stack.Screen name="OnboardingAge" component={OnboardingAgeScreen} />
          <Stack.Screen name="OnboardingUnderage" component={OnboardingUnderageScreen} />
          <Stack.Screen name="OnboardingTopics" component={OnboardingTopicsScreen} />
        </>
      )}
      <Stack.Group navigationKey={isOnboardingComplete ? "main" : "onboarding"}>
        <Stack.Screen name="Rules" component={RulesScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
