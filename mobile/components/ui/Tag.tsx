import type { ShownStatus } from "@townmend/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, tint, type ColorName } from "@/constants/theme";
import { STATUS_NAMES } from "@/constants/wording/common";
import { useColors } from "@/hooks/use-theme";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

export interface TagProps {
  text: string;
  color: ColorName;
  icon?: IconName;
  /** For something unread. */
  solid?: boolean;
}

export function Tag({ text, color, icon, solid }: TagProps): ReactNode {
  const fill = useColors()[color];
  const content = solid ? "surface" : color;
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: solid ? fill : tint(fill) }]}>
      {icon && <Icon name={icon} color={content} size={13} />}
      <Text variant="caption" color={content}>
        {text}
      </Text>
    </Row>
  );
}

export function statusTag(status: ShownStatus): TagProps {
  return { text: STATUS_NAMES[status], color: status };
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADIUS.card, maxWidth: "100%" },
});
