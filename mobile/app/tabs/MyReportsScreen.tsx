import { STATUSES, statusSchema } from "@townmend/core";
import type { ReactNode } from "react";
import { useGo, type ScreenProps } from "@/app/navigation/routes";
import { OwnReportRow } from "@/components/report/OwnReportRow";
import { QueuedBanner } from "@/components/report/QueuedBanner";
import { Chip, ChipBar } from "@/components/ui/Chip";
import { Column } from "@/components/ui/Layout";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { StateMessage } from "@/components/ui/StateMessage";
import { COMMON, STATUS_NAMES } from "@/constants/wording/common";
import { MY_REPORTS } from "@/constants/wording/home";
import { TABS } from "@/constants/wording/tabs";
import { useUnsentReports } from "@/hooks/use-outbox";
import { useOwnReports } from "@/hooks/use-own-reports";
import { useStartReport } from "@/hooks/use-start-report";

export function MyReportsScreen({ route }: ScreenProps<"MyReports">): ReactNode {
  const go = useGo();
  const startReport = useStartReport();
  const onlyQueued = route.params?.status === "queued";
  const status = statusSchema.safeParse(route.params?.status).data;
  const filter = onlyQueued ? "queued" : status;

  const { counts } = useOwnReports();
  const { query, reports } = useOwnReports(status);
  const queued = useUnsentReports().filter(({ delivery }) => delivery);
  const totals = { ...counts, queued: queued.length };
  const choices = queued.length > 0 || onlyQueued ? (["queued", ...STATUSES] as const) : STATUSES;

  return (
    <Screen title={TABS.MyReports} scrolls={false}>
      <PagedList
        query={query}
        items={[...(status ? [] : queued), ...(onlyQueued ? [] : reports)]}
        renderItem={(report) => <OwnReportRow report={report} />}
        header={
          <Column gap={8}>
            <ChipBar label={COMMON.status}>
              <Chip
                label={COMMON.all}
                selected={!filter}
                onPress={() => go.setParams({ status: undefined })}
              />
              {choices.map((choice) => (
                <Chip
                  key={choice}
                  label={STATUS_NAMES[choice]}
                  dot={choice}
                  count={totals[choice]}
                  selected={choice === filter}
                  onPress={() => go.setParams({ status: choice })}
                />
              ))}
            </ChipBar>
            <QueuedBanner />
          </Column>
        }
        empty={
          filter ? (
            <StateMessage
              icon="filter-list-off"
              title={MY_REPORTS.noneWithStatus}
              hint={MY_REPORTS.noneWithStatusHint}
            />
          ) : (
            <StateMessage
              icon="add-road"
              title={MY_REPORTS.empty}
              hint={MY_REPORTS.emptyHint}
              action={{ icon: "add-a-photo", label: MY_REPORTS.capture, onPress: startReport }}
            />
          )
        }
      />
    </Screen>
  );
}
