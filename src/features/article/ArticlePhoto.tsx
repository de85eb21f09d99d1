import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon, AppText } from "@/components/primitives";
import { useTranslation } from "@/i18n";
import { getServices } from "@/platform";
import { useSessionStore } from "@/stores/sessionStore";
import { createStyles, durationsMs, radii, spacing } from "@/theme";

/** A photo on the server (`id`), or a file on this device (`uri`). */
export type DisplayedPhoto = { width: number; height: number; caption: string } & (
  { id: string } | { uri: string }
);

interface ArticlePhotoProps {
  photo: DisplayedPhoto;
  /** The caption's language. */
  language: string;
  /** Sends the session token, which the photo of a draft or of a hidden article requires. */
  isPrivate?: boolean;
}

// A taller photo is shown whole inside a frame of this ratio, so that it cannot fill many screens.
const MIN_ASPECT_RATIO = 1 / 2;

export function ArticlePhoto({
  photo,
  language,
  isPrivate = false,
}: ArticlePhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const token = useSessionStore((state) => state.token);
  const headers = isPrivate && token ? { Authorization: `Bearer ${token}` } : undefined;
  const source =
    "uri" in photo ? { uri: photo.uri } : { uri: getServices().getPhotoUrl(photo.id), headers };
  const aspectRatio = Math.max(MIN_ASPECT_RATIO, photo.width / photo.height);

  return (
    <View style={styles.figure}>
      <View style={[styles.frame, { aspectRatio }]}>
        <AppIcon name="image-outline" size={32} color="outline" />
        <Image
          accessible
          accessibilityLabel={t("article.photo")}
          source={source}
          contentFit="contain"
          transition={durationsMs.short}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {photo.caption ? (
        <AppText variant="secondary" color="onSurfaceVariant" language={language} align="content">
          {photo.caption}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  figure: { gap: spacing.sm },
  frame: {
    width: "100%",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.small,
    backgroundColor: colors.surfaceVariant,
  },
}));
