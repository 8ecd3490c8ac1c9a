import type { Dashboard } from "@townmend/core";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { DASHBOARD } from "@/constants/wording/dashboard";
import { useColors } from "@/hooks/use-theme";
import { formatDay } from "@/utils/dates";

const HEIGHT = 130;
const WEEKS_LISTED = 6;
const SERIES = [
  { name: "received", color: "submitted" },
  { name: "closed", color: "resolved" },
] as const;

export function WeeklyChart({ weeks }: Pick<Dashboard, "weeks">): ReactNode {
  const colors = useColors();
  const [listed, setListed] = useState(WEEKS_LISTED);
  const scale =
    HEIGHT / Math.max(1, ...weeks.flatMap(({ received, closed }) => [received, closed]));

  return (
    <Card>
      <Column accessible role="img" aria-label={DASHBOARD.chart}>
        <Svg
          width="100%"
          height={HEIGHT + 1}
          viewBox={`0 0 ${Math.max(weeks.length, 4)} ${HEIGHT + 1}`}
          preserveAspectRatio="none"
        >
          {weeks.flatMap((week, index) =>
            SERIES.map(({ name, color }, place) => (
              <Rect
                key={week.start + name}
                x={index + 0.14 + place * 0.37}
                width={0.35}
                y={HEIGHT - week[name] * scale}
                height={week[name] * scale}
                fill={colors[color]}
              />
            )),
          )}
          <Rect y={HEIGHT} width="100%" height={1} fill={colors.outline} />
        </Svg>
      </Column>
      <Column role="table" aria-label={DASHBOARD.perWeek} gap={6}>
        <Row role="row">
          <Text role="columnheader" variant="caption" color="muted" style={styles.week}>
            {DASHBOARD.weekOf}
          </Text>
          {SERIES.map(({ name, color }) => (
            <Text
              key={name}
              role="columnheader"
              variant="caption"
              color={color}
              style={styles.number}
            >
              ■ {DASHBOARD[name]}
            </Text>
          ))}
        </Row>
        {weeks
          .slice(-listed)
          .reverse()
          .map((week) => (
            <Row key={week.start} role="row">
              <Text role="rowheader" variant="small" style={styles.week}>
                {formatDay(week.start)}
              </Text>
              {SERIES.map(({ name }) => (
                <Text key={name} role="cell" variant="label" style={styles.number}>
                  {week[name].toLocaleString("en")}
                </Text>
              ))}
            </Row>
          ))}
      </Column>
      {weeks.length > listed && (
        <Button
          look="plain"
          label={DASHBOARD.allWeeks(weeks.length)}
          onPress={() => setListed(Infinity)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { flex: 1 },
  number: { flex: 1, textAlign: "right" },
});
