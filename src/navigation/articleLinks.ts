import { StackActions } from "@react-navigation/native";
import * as Linking from "expo-linking";
import { useEffect } from "react";

import { navigationRef } from "./navigationRef";
import { useNavigationStore } from "./navigationStore";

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

interface ArticleLinkOptions {
  /** False until the navigator is mounted and onboarding is complete. */
  canNavigate: boolean;
  /** The system reports the launch URL again after a reload, although it was already handled. */
  isDirectionReload: boolean;
}

/** Opens incoming article links. A link is persisted until then, so it survives onboarding. */
export function useArticleLinks({ canNavigate, isDirectionReload }: ArticleLinkOptions): void {
  const shortCode = useNavigationStore((state) => state.pendingShortCode);

  useEffect(() => {
    if (!isDirectionReload) void Linking.getInitialURL().then(storeArticleLink);
    const subscription = Linking.addEventListener("url", ({ url }) => storeArticleLink(url));
    return () => subscription.remove();
  }, [isDirectionReload]);

  useEffect(() => {
    if (!canNavigate || !shortCode) return;
    navigationRef.dispatch(StackActions.push("ArticleLink", { shortCode }));
    useNavigationStore.setState({ pendingShortCode: null });
  }, [canNavigate, shortCode]);
}
