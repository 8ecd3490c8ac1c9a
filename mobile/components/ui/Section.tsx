import type { ReactNode } from "react";
import { View } from "react-native";
import { themed } from "@/hooks/use-theme";
import { Button } from "./Button";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import type { Action } from "./Touchable";

interface Props {
  title: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={action ? 2 : 10}>
      <Row spread wrap gap={0}>
        <Row style={styles.title}>
          <View style={styles.bar} />
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
        </Row>
        {action && <Button look="plain" {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  title: { flexShrink: 1 },
  bar: { width: 4, height: 18, borderRadius: 2, backgroundColor: colors.brand },
}));
