import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppIcon, AppText } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { FeedScreen } from "@/screens/FeedScreen";
import { JournalScreen } from "@/screens/JournalScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";
import { sizes, type ColorName, type IconName } from "@/theme";

import type { TabParamList } from "./routes";
import { renderInErrorBoundary } from "./ScreenErrorBoundary";

const Tab = createBottomTabNavigator<TabParamList>();

function getTabColor(isFocused: boolean): ColorName {
  return isFocused ? "primary" : "onSurfaceVariant";
}

function getTabOptions(
  title: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <AppIcon name={focused ? focusedIcon : icon} color={getTabColor(focused)} />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant={focused ? "captionStrong" : "caption"}
        color={getTabColor(focused)}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </AppText>
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenLayout={renderInErrorBoundary}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height: sizes.tabBar + insets.bottom, elevation: 0 },
      }}
    >
      <Tab.Screen
        name="Feed"
        component={FeedScreen}
        options={getTabOptions(t("common.tabs.feed"), "cards-outline", "cards")}
      />
      <Tab.Screen
        name="Journal"
        component={JournalScreen}
        options={getTabOptions(t("common.tabs.journal"), "notebook-outline", "notebook")}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions(t("common.tabs.settings"), "cog-outline", "cog")}
      />
    </Tab.Navigator>
  );
}
