import type { Period } from "@townmend/core";
import type { ReactNode } from "react";
import { COMMON } from "@/constants/wording/common";
import { Banner } from "./Banner";
import { DayInput } from "./DayInput";
import { Column } from "./Layout";
import { Text } from "./Text";

interface Props {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodFields({ period: { from, to }, onChange }: Props): ReactNode {
  const period = { from, to };
  return (
    <Column>
      {(["from", "to"] as const).map((end) => (
        <Column key={end} gap={6}>
          <Text variant="label">{COMMON[end]}</Text>
          <DayInput
            label={COMMON[end]}
            value={period[end]}
            onChange={(day) => onChange({ ...period, [end]: day })}
          />
        </Column>
      ))}
      {from && to && from > to ? <Banner tone="warning" text={COMMON.periodReversed} /> : null}
    </Column>
  );
}
