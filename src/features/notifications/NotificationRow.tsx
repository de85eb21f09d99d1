import type { ReactElement } from "react";

import type { Schemas } from "@/api";
import { Avatar } from "@/components/shared";
import { ICON_CIRCLE_SIZE, IconCircle } from "@/features/safety/IconCircle";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";
import { getTopicTheme, useAppTheme } from "@/theme";

import { ModerationNotificationRow } from "./ModerationNotificationRow";
import { NotificationLayout } from "./NotificationLayout";

interface NotificationRowProps {
  notification: Schemas["Notification"];
}

/** The server stops counting at one more than this. */
const MAX_EXACT_POST_COUNT = 99;

export function NotificationRow({ notification }: NotificationRowProps): ReactElement {
  const { tRich } = useTranslation();
  const { colorScheme } = useAppTheme();
  const navigation = useAppNavigation();

  switch (notification.kind) {
    case "reply": {
      const { author, text, articleId } = notification;
      return (
        <NotificationLayout
          notification={notification}
          leading={<Avatar name={author.displayName} size={ICON_CIRCLE_SIZE} />}
          message={tRich("notifications.reply", { name: author.displayName })}
          excerpt={text}
          onPress={() => navigation.navigate("Discussion", { articleId })}
        />
      );
    }
    case "article": {
      const { author, title, articleId } = notification;
      return (
        <NotificationLayout
          notification={notification}
          leading={<Avatar name={author.displayName} size={ICON_CIRCLE_SIZE} />}
          message={tRich("notifications.article", { name: author.displayName })}
          excerpt={title}
          onPress={() => navigation.navigate("Article", { articleId })}
        />
      );
    }
    case "discussion": {
      const { topicId, title, postCount, articleId } = notification;
      const { accent, tint } = getTopicTheme(topicId, colorScheme);
      return (
        <NotificationLayout
          notification={notification}
          leading={<IconCircle icon="forum-outline" color={accent} backgroundColor={tint} />}
          message={
            postCount > MAX_EXACT_POST_COUNT
              ? tRich("notifications.manyPosts", { count: MAX_EXACT_POST_COUNT })
              : tRich("notifications.posts", { count: postCount })
          }
          excerpt={title}
          onPress={() => navigation.navigate("Discussion", { articleId })}
        />
      );
    }
    case "moderation":
      return <ModerationNotificationRow notification={notification} />;
  }
}
