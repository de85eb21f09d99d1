import type { Schemas } from "@/api";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";
import { navigationRef } from "@/navigation/navigationRef";
import type { MenuItem } from "@/platform";
import { useSessionStore } from "@/stores/sessionStore";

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
  if (!author || author.id === viewerId) return [];

  const openReport = (): void =>
    navigationRef.navigate("Report", {
      ...target,
      authorId: author.id,
      authorName: author.displayName,
    });

  return [
    {
      id: "report",
      title: t("safety.report.action"),
      onSelect: () => requireSignIn({ onSignedIn: openReport }) && openReport(),
    },
  ];
}
