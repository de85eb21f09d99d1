import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Card } from "./Card";
import { Divider } from "./Divider";
import { SectionLabel } from "./SectionLabel";

interface ListGroupProps {
  label?: string;
  children: ReactNode;
}

/** A card of rows with a divider between its direct children. */
export function ListGroup({ label, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  card: { padding: 0, overflow: "hidden" },
});
