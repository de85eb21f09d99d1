import { useDeleteInsight } from "@/features/insight";
import { isLocalOnly } from "@/features/writeQueue/writeQueueStore";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import type { MenuItem } from "@/platform";

import type { JournalEntry } from "./journalRows";

/** A refused entry has no menu: its actions are shown under it. */
export function useEntryMenuItems(entry: JournalEntry): MenuItem[] {
  const { id, articleId, article, status, queued } = entry;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteInsight = useDeleteInsight();
  const items: MenuItem[] = [];
  if (status === "refused") return items;

  if (article && status !== "flagged" && status !== "removed") {
    items.push({
      id: "discussion",
      title: t("insight.openDiscussion"),
      onSelect: () => navigation.navigate("Discussion", { articleId }),
    });
  }
  if (article && status === "posted") {
    items.push({
      id: "share",
      title: t("insight.share"),
      onSelect: () => navigation.navigate("ShareInsight", { insightId: id, articleId }),
    });
  }
  if (!queued || isLocalOnly(queued)) {
    items.push({
      id: "delete",
      title: t("common.delete"),
      isDestructive: true,
      onSelect: () => void deleteInsight(entry),
    });
  }
  return items;
}
