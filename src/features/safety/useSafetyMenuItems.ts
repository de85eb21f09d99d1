import type { Schemas } from "@/api";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";
import { navigationRef } from "@/navigation/navigationRef";
import type { MenuItem } from "@/platform";
import { useSessionStore } from "@/stores/sessionStore";

import { useBlockUser } from "./blocks";
import type { Target } from "./target";

interface SafetyMenuSubject extends Target {
  /** Null or undefined while loading, and for a placeholder. */
  author: Schemas["Author"] | null | undefined;
}

/** Returns the Report and Block items of an OverflowMenu; none for the viewer's own content. */
export function useSafetyMenuItems({ author, ...target }: SafetyMenuSubject): MenuItem[] {
  const { t } = useTranslation();
  const viewerId = useSessionStore((state) => state.user?.id);
  const requireSignIn = useRequireSignIn();
  const blockUser = useBlockUser();
  if (!author || author.id === viewerId) return [];

  const { id: authorId, displayName: authorName } = author;

  function runAsMember(action: () => void): void {
    function onSignedIn(): void {
      // A guest may turn out to be the author.
      if (useSessionStore.getState().user?.id !== authorId) action();
    }
    if (requireSignIn({ onSignedIn })) action();
  }

  return [
    {
      id: "report",
      title: t("safety.report.action"),
      onSelect: () =>
        runAsMember(() => navigationRef.navigate("Report", { ...target, authorId, authorName })),
    },
    {
      id: "block",
      title: t("safety.block.action", { name: authorName }),
      isDestructive: true,
      onSelect: () => runAsMember(() => blockUser(author)),
    },
  ];
}
