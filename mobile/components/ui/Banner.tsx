import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, tint, type ColorName } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useColors } from "@/hooks/use-theme";
import { explain } from "@/services/http";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import type { Action } from "./Touchable";

const TONES = {
  info: { color: "submitted", icon: "info-outline" },
  waiting: { color: "queued", icon: "schedule" },
  success: { color: "resolved", icon: "check-circle-outline" },
  warning: { color: "acknowledged", icon: "warning-amber" },
  error: { color: "danger", icon: "error-outline" },
} satisfies Record<string, { color: ColorName; icon: IconName }>;

interface Props {
  tone: keyof typeof TONES;
  title?: string;
  text: string;
  actions?: Action[];
  children?: ReactNode;
}

export function Banner({ tone, title, text, actions, children }: Props): ReactNode {
  const { color, icon } = TONES[tone];
  const backgroundColor = tint(useColors()[color]);
  useAnnouncement(title ?? text);

  return (
    <Row
      role={tone === "error" ? "alert" : "status"}
      gap={10}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon} color={color} size={20} />
      <Column fill gap={2}>
        {title !== undefined && (
          <Text variant="label" color={color}>
            {title}
          </Text>
        )}
        <Text variant="small">{text}</Text>
        {children}
        {actions && (
          <Row wrap gap={0} style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} look="plain" color={color} {...action} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

/** Why an action failed; nothing if it has not. */
export function FailureBanner({
  error,
  actions,
}: {
  error: unknown;
  actions?: Action[];
}): ReactNode {
  return error ? <Banner tone="error" text={explain(error)} actions={actions} /> : null;
}

const styles = StyleSheet.create({
  banner: { alignItems: "flex-start", padding: 12, borderRadius: RADIUS.control },
  actions: { marginLeft: -8, marginTop: -4, marginBottom: -10 },
});
