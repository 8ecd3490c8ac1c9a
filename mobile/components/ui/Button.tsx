import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { RADIUS, SHADOW, SIZE, tint, type ColorName, type Colors } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type Action } from "./Touchable";

type Look = "solid" | "tinted" | "plain";

interface Props extends Action {
  look?: Look;
  color?: ColorName;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of a row with the other buttons in it. */
  grow?: boolean;
}

function paint(
  look: Look,
  color: ColorName,
  colors: Colors,
): { fill?: string; content: ColorName } {
  const isBrand = color === "brand";
  if (look === "solid") {
    const content = isBrand ? "onBrand" : color === "onBrand" ? "onDarkroom" : "surface";
    return { fill: colors[color], content };
  }
  return {
    fill: look === "tinted" ? tint(colors[color], isBrand ? 0.2 : undefined) : undefined,
    content: isBrand ? "link" : color,
  };
}

export function Button({
  look = "solid",
  color = "brand",
  icon,
  busy,
  disabled,
  grow,
  ...action
}: Props): ReactNode {
  const colors = useColors();
  const { fill, content } = paint(look, color, colors);
  return (
    <Touchable
      {...action}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        look !== "plain" && styles.filled,
        { backgroundColor: fill },
        grow && styles.grow,
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} color={content} size={20} />
      )}
      <Text variant={look === "plain" ? "label" : "strong"} color={content} centred>
        {action.label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<Props, "label" | "onPress" | "color" | "disabled"> {
  icon: IconName;
  /** `raised` stands on a map or a photo. */
  look?: Look | "raised";
}

export function IconButton({
  icon,
  look = "plain",
  color = "ink",
  disabled,
  ...action
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const raised = look === "raised";
  const { fill, content } = raised
    ? { fill: colors.surface, content: color }
    : paint(look, color, colors);
  return (
    <Touchable
      {...action}
      disabled={disabled}
      style={[
        styles.round,
        { backgroundColor: fill },
        raised && [styles.raised, { borderColor: colors.line }],
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={content} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
    maxWidth: "100%",
  },
  filled: { minHeight: SIZE.button, paddingHorizontal: 14, paddingVertical: 8 },
  grow: { flexGrow: 1 },
  round: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
  raised: { borderWidth: 1, boxShadow: SHADOW.floating },
  disabled: { opacity: 0.45 },
});
