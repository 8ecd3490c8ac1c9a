import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "./Button";
import { IconTile, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";
import type { Action } from "./Touchable";

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint: string;
  action?: Action & { icon?: IconName };
  children?: ReactNode;
}

/** Stands where content would be: for nothing yet, no connection, or a failure. */
export function StateMessage({ icon, title, hint, action, children }: Props): ReactNode {
  return (
    <Column gap={16} style={styles.message}>
      <IconTile name={icon} size={64} />
      <Column gap={4} style={styles.words}>
        <Text variant="heading" centred>
          {title}
        </Text>
        <Text color="muted" centred>
          {hint}
        </Text>
      </Column>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 28,
    paddingHorizontal: 8,
  },
  words: { width: "100%", maxWidth: 380 },
});
