import { daySchema } from "@townmend/core";
import type { ReactNode } from "react";
import { RADIUS, SIZE, TYPE } from "@/constants/theme";
import { useColors, useScheme } from "@/hooks/use-theme";
import type { DayInputProps } from "./DayInput";

/** The browser's own date field. It keeps what is half typed, so `value` only sets its start. */
export function DayInput({ label, value, onChange }: DayInputProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      defaultValue={value}
      onChange={({ target }) => onChange(daySchema.safeParse(target.value).data)}
      style={{
        boxSizing: "border-box",
        width: "100%",
        minHeight: SIZE.button,
        padding: "0 14px",
        border: `1px solid ${colors.outline}`,
        borderRadius: RADIUS.control,
        background: colors.surface,
        color: colors.ink,
        colorScheme: useScheme(),
        fontFamily: TYPE.body.fontFamily,
        fontSize: TYPE.body.fontSize,
      }}
    />
  );
}
