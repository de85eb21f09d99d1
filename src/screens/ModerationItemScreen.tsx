import type { ReactElement } from "react";

import { QueryState, Screen, ScreenHeader } from "@/components/shared";
import { listContextActions } from "@/features/moderation/decisionActions";
import { DecisionButtons } from "@/features/moderation/DecisionButtons";
import { ItemContext } from "@/features/moderation/ItemContext";
import { useModerationContextQuery } from "@/features/moderation/queries";
import { DetailsSkeleton } from "@/features/safety/DetailsSkeleton";
import { useTranslation } from "@/i18n";
import type { ScreenProps } from "@/navigation/routes";
import { createStyles, sizes } from "@/theme";

export function ModerationItemScreen({ route }: ScreenProps<"ModerationItem">): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useModerationContextQuery(route.params);
  const actions = query.data ? listContextActions(query.data) : [];

  return (
    <Screen
      header={<ScreenHeader title={t(`moderation.itemTitles.${route.params.targetType}`)} />}
      footerStyle={styles.footer}
      footer={
        query.data &&
        actions.length > 0 && <DecisionButtons item={query.data.item} actions={actions} />
      }
    >
      <QueryState query={query} skeleton={<DetailsSkeleton />}>
        {(context) => <ItemContext context={context} />}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: { borderTopWidth: sizes.hairline, borderColor: colors.outlineVariant },
}));
