import type { Report } from "@townmend/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Layout";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { REPORT } from "@/constants/wording/report";
import { themed, useColors } from "@/hooks/use-theme";
import { formatMoment } from "@/utils/dates";
import { Note } from "./Note";

export function Timeline({ report: { statusEvents, handovers } }: { report: Report }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const entries = [
    ...statusEvents.map((event) => ({ ...event, title: REPORT.events[event.to], color: event.to })),
    ...handovers.map((handover) => ({
      ...handover,
      title: REPORT.handedOver(handover.from.name, handover.to.name),
      color: "queued" as const,
    })),
  ].sort((a, b) => a.at.localeCompare(b.at));

  return (
    <Section title={REPORT.progress}>
      <Card role="list" aria-label={REPORT.progress} style={styles.list}>
        {entries.map(({ id, title, color, byName, note, at }, index) => (
          <View key={id} role="listitem" style={styles.entry}>
            {index < entries.length - 1 && <View style={styles.line} />}
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Column fill gap={2}>
              <Text variant="strong">{title}</Text>
              <Text variant="small" color="muted">
                {formatMoment(at)} · {byName ?? REPORT.deletedAccount}
              </Text>
              <Note text={note} color={color} />
            </Column>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = themed((colors) => ({
  list: { gap: 14 },
  entry: { flexDirection: "row", gap: 12 },
  dot: { width: 14, height: 14, marginTop: 4, borderRadius: 7 },
  line: {
    position: "absolute",
    left: 6,
    top: 12,
    bottom: -20,
    width: 2,
    backgroundColor: colors.line,
  },
}));
