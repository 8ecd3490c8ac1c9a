import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { PublicReport } from "@townmend/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PublicReportRow } from "@/components/report/PublicReportRow";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { Column } from "@/components/ui/Layout";
import { InfoRow } from "@/components/ui/MenuRow";
import { Pending } from "@/components/ui/Pending";
import { Photo, useServerPhoto } from "@/components/ui/Photo";
import { Sheet } from "@/components/ui/Sheet";
import { StateMessage } from "@/components/ui/StateMessage";
import { Text } from "@/components/ui/Text";
import { STATUS_ICONS } from "@/constants/map";
import { RADIUS } from "@/constants/theme";
import { COMMON, STATUS_NAMES } from "@/constants/wording/common";
import { PORTAL } from "@/constants/wording/portal";
import { useIsWide } from "@/hooks/use-layout";
import { usePortalReport, usePortalReports } from "@/hooks/use-portal-reports";
import type { Portal } from "@/hooks/use-portal-state";
import { formatDay } from "@/utils/dates";
import { MapPanel } from "./MapPanel";

const GONE = <StateMessage icon="visibility-off" title={PORTAL.goneTitle} hint={PORTAL.goneHint} />;

function PublicFacts({ report }: { report: PublicReport }): ReactNode {
  const { category, status, municipality, date } = report;
  return (
    <>
      <Photo
        source={useServerPhoto(report, "full")}
        alt={PORTAL.photo(category.name)}
        contentFit="contain"
        style={styles.photo}
      />
      <RowGroup>
        <InfoRow
          icon={STATUS_ICONS[status]}
          color={status}
          title={STATUS_NAMES[status]}
          detail={COMMON.status}
        />
        <InfoRow icon="account-balance" title={municipality.name} detail={PORTAL.municipality} />
        <InfoRow icon="event" title={formatDay(date)} detail={PORTAL.reportedOn} />
      </RowGroup>
      <Text variant="small" color="muted">
        {PORTAL.approximate}
      </Text>
    </>
  );
}

function SpotReports({
  query,
  onOpen,
}: {
  query: UseInfiniteQueryResult<PublicReport[]>;
  onOpen: (reportId: string) => void;
}): ReactNode {
  if (!query.data) return <Pending query={query} />;
  if (query.data.length === 0) return GONE;
  return (
    <Column gap={8}>
      {query.data.map((report) => (
        <PublicReportRow key={report.id} report={report} onPress={() => onOpen(report.id)} />
      ))}
      <FailureBanner error={query.error} />
      {query.hasNextPage && (
        <Button
          look="tinted"
          label={PORTAL.showMore}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Column>
  );
}

/** The open report, or the reports on one rounded point. Closing one of those leads back to them. */
export function PortalSheet({
  portal: { filter, spot, reportId, change },
}: {
  portal: Portal;
}): ReactNode {
  const atSpot = usePortalReports(filter, spot && [spot.lng, spot.lat, spot.lng, spot.lat]);
  const openId = reportId ?? (atSpot.data?.length === 1 ? atSpot.data[0]?.id : undefined);
  const report = usePortalReport(openId);
  const isWide = useIsWide();
  const Container = isWide ? MapPanel : Sheet;

  function content(): ReactNode {
    if (!openId) return <SpotReports query={atSpot} onOpen={(id) => change({ reportId: id })} />;
    if (report.data === undefined) return <Pending query={report} />;
    return report.data ? <PublicFacts report={report.data} /> : GONE;
  }

  return (
    // A new key for each report moves the focus to the panel again, and resets its scroll position.
    <Container
      key={isWide ? reportId : undefined}
      title={openId ? (report.data?.category.name ?? PORTAL.reportTitle) : PORTAL.spotTitle}
      onClose={() => change(reportId ? { reportId: undefined } : { spot: undefined })}
    >
      {content()}
    </Container>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: RADIUS.card },
});
