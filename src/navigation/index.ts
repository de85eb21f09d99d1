// RootNavigator is not exported here: it imports the screens, which import this module.
export { navigationRef } from "./navigationRef";
export {
  useAppNavigation,
  type AppNavigation,
  type RootStackParamList,
  type ScreenProps,
} from "./routes";
export { useAndroidBack } from "./useAndroidBack";
