import { textLength, type TextLimit } from "@townmend/core";
import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { RADIUS, SIZE, TYPE } from "@/constants/theme";
import { COMMON } from "@/constants/wording/common";
import { useAnnouncement } from "@/hooks/use-announcement";
import { themed, useColors } from "@/hooks/use-theme";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface Props extends TextInputProps {
  label: string;
  value: string;
  error?: string;
  ref?: Ref<TextInput>;
  /** Shows how many characters are left. Longer text is not cut off, so a paste loses nothing. */
  limit?: TextLimit;
}

export function Field({ label, error, limit, ...input }: Props): ReactNode {
  const styles = useFieldStyles();
  useAnnouncement(error);
  const left = limit && limit.max - textLength(input.value);
  return (
    <Column gap={6}>
      <Row spread>
        <Text variant="label">{label}</Text>
        {left !== undefined && (
          <Text variant="caption" color={left < 0 ? "danger" : "muted"}>
            {COMMON.charactersLeft(left)}
          </Text>
        )}
      </Row>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        placeholderTextColor={useColors().muted}
        // iOS scrolls a focused multiline input above the keyboard only if it does not scroll itself.
        scrollEnabled={false}
        {...input}
        style={[
          styles.box,
          styles.text,
          input.multiline && styles.multiline,
          error !== undefined && styles.invalid,
        ]}
      />
      {error !== undefined && (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      )}
    </Column>
  );
}

export const useFieldStyles = themed((colors) => ({
  box: {
    minHeight: SIZE.button,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // A line height pushes one line of an iOS text field off centre.
  text: { ...TYPE.body, lineHeight: undefined, color: colors.ink },
  multiline: { minHeight: 88, paddingVertical: 12, verticalAlign: "top" },
  invalid: { borderColor: colors.danger },
}));
