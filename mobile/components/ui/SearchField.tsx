import { TEXT_LIMITS } from "@townmend/core";
import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { SIZE } from "@/constants/theme";
import { COMMON } from "@/constants/wording/common";
import { useColors } from "@/hooks/use-theme";
import { IconButton } from "./Button";
import { useFieldStyles } from "./Field";
import { Icon } from "./Icon";

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, value, onChange, ref }: Props): ReactNode {
  const field = useFieldStyles();
  return (
    <View style={styles.frame}>
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().muted}
        value={value}
        onChangeText={onChange}
        maxLength={TEXT_LIMITS.search.max}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[field.box, field.text, styles.input, value !== "" && styles.clearable]}
      />
      <View style={styles.lens}>
        <Icon name="search" color="muted" />
      </View>
      {value !== "" && (
        <View style={styles.clear}>
          <IconButton
            icon="close"
            color="muted"
            label={COMMON.clearSearch}
            onPress={() => onChange("")}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: "center" },
  input: { minHeight: SIZE.touch, paddingLeft: 40 },
  clearable: { paddingRight: SIZE.touch },
  lens: { position: "absolute", left: 12, pointerEvents: "none" },
  clear: { position: "absolute", right: 0 },
});
