import DateTimePicker from "@react-native-community/datetimepicker";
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
  const [picking, setPicking] = useState(false);
  const shown = value ? formatDay(value) : COMMON.anyDate;
  return (
    <>
      <Row>
        <Touchable
          label={`${label}, ${shown}`}
          onPress={() => setPicking(!picking)}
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
      {picking && (
        <DateTimePicker
          value={value ? parseISO(value) : new Date()}
          display={Platform.OS === "ios" ? "inline" : "default"}
          accentColor={link}
          onDismiss={() => setPicking(false)}
          onValueChange={(_, date) => {
            setPicking(false);
            onChange(toDay(date));
          }}
        />
      )}
    </>
  );
}
