import type { ReactNode } from "react";
import { StyleSheet, Switch } from "react-native";
import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { Icon, IconTile, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  color?: ColorName;
}

export function InfoRow({
  icon,
  title,
  detail,
  color,
  children,
}: Props & { children?: ReactNode }): ReactNode {
  return (
    <Row gap={0} style={styles.row}>
      <IconTile name={icon} color={color} size={38} />
      <Column fill gap={0} style={styles.text}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

export function MenuRow({ onPress, ...row }: Props & { onPress: () => void }): ReactNode {
  return (
    <Touchable
      label={[row.title, row.detail].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.inset}
    >
      <InfoRow {...row}>
        <Icon name="chevron-right" color="muted" />
      </InfoRow>
    </Touchable>
  );
}

interface SwitchProps extends Props {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchProps): ReactNode {
  const colors = useColors();
  // Browsers take the thumb's second colour from a property that phones do not have.
  const thumb = { thumbColor: colors.onDarkroom, activeThumbColor: colors.onDarkroom };
  return (
    <InfoRow {...row}>
      <Switch
        // The native Switch ignores aria-label.
        accessibilityLabel={row.title}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.brand, false: colors.outline }}
        ios_backgroundColor={colors.outline}
        style={styles.switch}
        {...thumb}
      />
    </InfoRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 12, paddingVertical: 11 },
  text: { marginLeft: 12, marginRight: 4 },
  // The card around the row would cut off a focus ring drawn outside it.
  inset: { outlineOffset: -3 },
  switch: { height: 28 },
});
