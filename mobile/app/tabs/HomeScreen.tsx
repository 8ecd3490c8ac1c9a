import type { ReactNode } from "react";
import { useGo } from "@/app/navigation/routes";
import { Hero } from "@/components/home/Hero";
import { UnfinishedDrafts } from "@/components/home/UnfinishedDrafts";
import { OwnReportRow } from "@/components/report/OwnReportRow";
import { QueuedBanner } from "@/components/report/QueuedBanner";
import { RowGroup } from "@/components/ui/Card";
import { CountTiles } from "@/components/ui/CountTiles";
import { Column } from "@/components/ui/Layout";
import { Mark } from "@/components/ui/Mark";
import { MenuRow } from "@/components/ui/MenuRow";
import { Pending, StaleNotice } from "@/components/ui/Pending";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StateMessage } from "@/components/ui/StateMessage";
import { HOME, MY_REPORTS } from "@/constants/wording/home";
import { useUnsentReports } from "@/hooks/use-outbox";
import { useOwnReports } from "@/hooks/use-own-reports";
import { useUser } from "@/hooks/use-user";

const LATEST = 5;

export function HomeScreen(): ReactNode {
  const go = useGo();
  const user = useUser().data;
  const { query, reports, counts } = useOwnReports();
  const queued = useUnsentReports().filter(({ delivery }) => delivery);
  const latest = [...queued, ...reports].slice(0, LATEST);
  const showList = (status?: string): void => go.navigate("MyReports", { status });

  function openUnread(): void {
    const report = reports.find(({ unreadMessages }) => unreadMessages > 0);
    if (report) go.navigate("ReportDetail", { id: report.id });
    else showList();
  }

  return (
    <Screen title={HOME.greeting(user?.displayName)} tools={<Mark size={40} />}>
      <Hero user={user} />
      <QueuedBanner />
      <StaleNotice query={query} />
      {user && user.unreadMessages > 0 && (
        <RowGroup>
          <MenuRow
            icon="mark-chat-unread"
            color="danger"
            title={HOME.unreadMessages(user.unreadMessages)}
            onPress={openUnread}
          />
        </RowGroup>
      )}
      <UnfinishedDrafts />
      {counts && reports.length > 0 && (
        <CountTiles
          statuses={["submitted", "acknowledged", "resolved"]}
          counts={counts}
          onPress={showList}
        />
      )}
      {latest.length > 0 ? (
        <Section title={HOME.latest} action={{ label: HOME.seeAll, onPress: showList }}>
          <Column gap={8}>
            {latest.map((report) => (
              <OwnReportRow key={report.id} report={report} />
            ))}
          </Column>
        </Section>
      ) : query.data ? (
        <StateMessage icon="add-road" title={MY_REPORTS.empty} hint={MY_REPORTS.emptyHint} />
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}
