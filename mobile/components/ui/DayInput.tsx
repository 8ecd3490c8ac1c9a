import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { COMMON } from "@/constants/wording/common";
import { useColors } from "@/hooks/use-theme";
import { formatDay, toDay } from "@/utils/dates";
import { IconButton } from "./Button";
import { useFieldStyles } from "./Field";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface DayInputProps {
  label: string;
  /** YYYY-MM-DD. */
  value: string | undefined;
  onChange: (day: string | undefined) => void;
}

/** A day picked in the system's calendar. */
export function DayInput({ label, value, onChange }: DayInputProps): ReactNode {
  const { box } = useFieldStyles();
  const { link } = useColors();
  const [unfolded, setUnfolded] = useState(false);
  const shown = value ? formatDay(value) : COMMON.anyDate;
  const calendar = {
    value: value ? parseISO(value) : new Date(),
    onValueChange: (_: unknown, date: Date) => onChange(toDay(date)),
  };

  function pick(): void {
    // As a component, Android's dialog would jump back to `value` whenever the screen refreshes.
    if (Platform.OS === "android") return DateTimePickerAndroid.open(calendar);
    // iOS's calendar opens with today selected, and reports no tap on the selected day.
    if (!value) onChange(toDay(calendar.value));
    setUnfolded(!value || !unfolded);
  }

  return (
    <>
      <Row>
        <Touchable
          label={`${label}, ${shown}`}
          onPress={pick}
          style={[box, { flex: 1, justifyContent: "center" }]}
        >
          <Text color={value ? "ink" : "muted"}>{shown}</Text>
        </Touchable>
        {value !== undefined && (
          <IconButton
            icon="close"
            label={COMMON.clearDate(label)}
            onPress={() => onChange(undefined)}
          />
        )}
      </Row>
      {unfolded && value !== undefined && (
        <DateTimePicker {...calendar} display="inline" accentColor={link} />
      )}
    </>
  );
}
