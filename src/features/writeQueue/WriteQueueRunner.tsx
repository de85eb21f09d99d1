import { useEffect, useEffectEvent } from "react";

import { useSnackbar } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { navigationRef } from "@/navigation/navigationRef";

import { sendWrite } from "./sendWrite";
import type { QueuedWrite } from "./writeQueueStore";
import { startWriteSender } from "./writeSender";

function isDiscussionOpen(articleId: string): boolean {
  const route = navigationRef.getCurrentRoute();
  return route?.name === "Discussion" && route.params.articleId === articleId;
}

/** Sends the queue while the app runs, and reports a refusal that happens off screen. */
export function WriteQueueRunner(): null {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  const reportRefusal = useEffectEvent(({ type, articleId }: QueuedWrite) => {
    if (isDiscussionOpen(articleId)) return;
    showSnackbar(t(`writeQueue.refused.${type}`), {
      label: t("writeQueue.view"),
      onPress: () => navigationRef.navigate("Discussion", { articleId }),
    });
  });

  useEffect(() => startWriteSender({ sendWrite, onRefused: (write) => reportRefusal(write) }), []);

  return null;
}
