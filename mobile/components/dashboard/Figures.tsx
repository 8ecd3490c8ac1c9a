import { SECOND_MS, STATUSES, type Dashboard, type Period } from "@townmend/core";
import type { ReactNode } from "react";
import { useGo } from "@/app/navigation/routes";
import { QueueItem } from "@/components/queue/QueueItem";
import { RowGroup } from "@/components/ui/Card";
import { CountTiles } from "@/components/ui/CountTiles";
import { Columns } from "@/components/ui/Layout";
import { InfoRow } from "@/components/ui/MenuRow";
import { Section } from "@/components/ui/Section";
import { StateMessage } from "@/components/ui/StateMessage";
import { Text } from "@/components/ui/Text";
import { DASHBOARD } from "@/constants/wording/dashboard";
import { formatSpan } from "@/utils/dates";
import { EVERY, type QueueParams } from "@/utils/queue-params";
import { CategoryChart } from "./CategoryChart";
import { WeeklyChart } from "./WeeklyChart";

function Median({ seconds }: { seconds: number | null }): ReactNode {
  return (
    <Text variant="heading">
      {seconds === null ? DASHBOARD.noFigure : formatSpan(seconds * SECOND_MS)}
    </Text>
  );
}

export function Figures({ figures, period }: { figures: Dashboard; period: Period }): ReactNode {
  const go = useGo();
  const { counts, weeks, categories, oldestOpen } = figures;
  const showQueue = (filter: QueueParams): void =>
    go.navigate("Queue", { ...period, status: EVERY, category: EVERY, ...filter });

  return (
    <Columns>
      <>
        <Section title={DASHBOARD.byStatus}>
          <CountTiles
            statuses={STATUSES}
            counts={counts}
            onPress={(status) => showQueue({ status })}
          />
        </Section>
        <Section title={DASHBOARD.speed}>
          <RowGroup>
            <InfoRow icon="visibility" title={DASHBOARD.toAcknowledge}>
              <Median seconds={figures.medianSecondsToAcknowledge} />
            </InfoRow>
            <InfoRow icon="task-alt" title={DASHBOARD.toResolve}>
              <Median seconds={figures.medianSecondsToResolve} />
            </InfoRow>
          </RowGroup>
        </Section>
        {weeks.length > 0 && (
          <Section title={DASHBOARD.perWeek}>
            <WeeklyChart weeks={weeks} />
          </Section>
        )}
      </>
      <>
        <Section title={DASHBOARD.byCategory}>
          {categories.length > 0 ? (
            <CategoryChart
              categories={categories}
              onPress={(category) => showQueue({ category })}
            />
          ) : (
            <StateMessage icon="event-busy" title={DASHBOARD.empty} hint={DASHBOARD.emptyHint} />
          )}
        </Section>
        {oldestOpen.length > 0 && (
          <Section title={DASHBOARD.oldestOpen}>
            {oldestOpen.map((row) => (
              <QueueItem
                key={row.id}
                row={row}
                onPress={() => go.navigate("ReportDetail", { id: row.id })}
              />
            ))}
          </Section>
        )}
      </>
    </Columns>
  );
}
