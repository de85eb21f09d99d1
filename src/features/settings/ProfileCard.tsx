import type { ReactElement } from "react";

import { Avatar, ListGroup, ListRow } from "@/components/shared";
import { SuspensionNotice } from "@/features/safety";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import type { CurrentUser } from "@/stores/sessionStore";

interface ProfileCardProps {
  user: CurrentUser;
}

export function ProfileCard({ user }: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, displayName, email, suspensionRuleId, role } = user;

  return (
    <>
      <SuspensionNotice />
      <ListGroup>
        {displayName === null ? (
          <ListRow icon="account-outline" title={email} />
        ) : (
          <ListRow
            leading={<Avatar name={displayName} size={44} />}
            title={displayName}
            subtitle={t("settings.profile")}
            hasChevron
            onPress={() => navigation.navigate("Profile", { userId: id })}
          />
        )}
        {!suspensionRuleId && (
          <ListRow
            icon="pencil-outline"
            title={t("profile.edit.title")}
            hasChevron
            onPress={() => navigation.navigate("EditProfile")}
          />
        )}
        <ListRow
          icon="text-box-multiple-outline"
          title={t("myArticles.title")}
          hasChevron
          onPress={() => navigation.navigate("MyArticles")}
        />
        {role === "moderator" && (
          <ListRow
            icon="shield-search"
            title={t("moderation.title")}
            hasChevron
            onPress={() => navigation.navigate("ModerationQueue")}
          />
        )}
      </ListGroup>
    </>
  );
}
