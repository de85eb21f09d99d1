import { StackActions } from "@react-navigation/native";
import * as Linking from "expo-linking";
import { useEffect } from "react";

import { navigationRef } from "./navigationRef";
import { useNavigationStore, type LaunchState } from "./navigationStore";

// The host is not checked: the system delivers only links of the hosts in the app config.
const ARTICLE_LINK = /^(?:asimon:\/{2,3}|https?:\/\/[^/?#]+\/)a\/([\w-]+)\/?(?:[?#].*)?$/i;

/** Returns the short code of `asimon://a/<code>` or `https://<host>/a/<code>`, otherwise null. */
export function parseArticleLink(url: string): string | null {
  return ARTICLE_LINK.exec(url)?.[1] ?? null;
}

function storeArticleLink(url: string | null): void {
  const pendingShortCode = url && parseArticleLink(url);
  if (pendingShortCode) useNavigationStore.setState({ pendingShortCode });
}

/**
 * The system reports a handled launch URL again after a reload, and Android also does when it
 * recreates a killed app. Opening it again would cover the restored screen.
 */
async function storeLaunchLink({ initialState, isDirectionReload }: LaunchState): Promise<void> {
  const launchUrl = await Linking.getInitialURL();
  const isRepeated = launchUrl === useNavigationStore.getState().launchUrl;
  const hasScreenAboveTabs = initialState !== undefined && initialState.routes.length > 1;
  useNavigationStore.setState({ launchUrl });
  if (isDirectionReload || (isRepeated && hasScreenAboveTabs)) return;
  storeArticleLink(launchUrl);
}

interface ArticleLinkOptions {
  /** False until the navigator is mounted and onboarding is complete. */
  canNavigate: boolean;
  launchState: LaunchState;
}

/** Opens incoming article links. A link is persisted until then, so it survives onboarding. */
export function useArticleLinks({ canNavigate, launchState }: ArticleLinkOptions): void {
  const shortCode = useNavigationStore((state) => state.pendingShortCode);

  useEffect(() => {
    void storeLaunchLink(launchState);
    const subscription = Linking.addEventListener("url", ({ url }) => storeArticleLink(url));
    return () => subscription.remove();
  }, [launchState]);

  useEffect(() => {
    if (!canNavigate || !shortCode) return;
    navigationRef.dispatch(StackActions.push("ArticleLink", { shortCode }));
    useNavigationStore.setState({ pendingShortCode: null });
  }, [canNavigate, shortCode]);
}
