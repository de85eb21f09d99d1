import type { ReactElement } from "react";
import { Text } from "react-native";

import { AppText } from "@/components/primitives";
import { createStyles } from "@/theme";

interface HighlightedTextProps {
  numberOfLines?: number;
  text: string;
  matchedText: string | null;
}

export function HighlightedText({
  text,
  matchedText,
  ...props
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  const startIndex = matchedText ? text.indexOf(matchedText) : -1;
  if (!matchedText || startIndex === -1)
    return (
      <AppText variant="insight" {...props}>
        {text}
      </AppText>
    );

  return (
    <AppText variant="insight" {...props}>
      {text.slice(0, startIndex)}
      <Text style={styles.match}>{matchedText}</Text>
      {text.slice(startIndex + matchedText.length)}
    </AppText>
  );
}

const useStyles = createStyles(({ colors }) => ({
  match: { color: colors.warning, backgroundColor: colors.warningContainer },
}));
