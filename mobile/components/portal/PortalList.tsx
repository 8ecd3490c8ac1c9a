import type { Bbox, PublicReport } from "@townmend/core";
import { use, useEffect, useRef, type ReactNode } from "react";
import type { FlatList } from "react-native";
import { PublicReportRow } from "@/components/report/PublicReportRow";
import { PagedList } from "@/components/ui/PagedList";
import { Section } from "@/components/ui/Section";
import { StateMessage } from "@/components/ui/StateMessage";
import { PORTAL } from "@/constants/wording/portal";
import { TabBarCover } from "@/hooks/use-layout";
import { useFollowingView, usePortalReports } from "@/hooks/use-portal-reports";
import type { Portal } from "@/hooks/use-portal-state";
import { noReports } from "./no-reports";

interface Props {
  portal: Portal;
  bbox: Bbox | undefined;
  /** How much of its end the floating buttons cover. */
  cover: number;
}

export function PortalList({ portal, bbox, cover }: Props): ReactNode {
  const query = usePortalReports(portal.filter, bbox, useFollowingView());
  const list = useRef<FlatList<PublicReport>>(null);
  const asked = JSON.stringify([portal.filter, bbox]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [asked]);

  return (
    <TabBarCover value={use(TabBarCover) + cover}>
      <PagedList
        ref={list}
        query={query}
        items={query.data ?? []}
        header={<Section title={PORTAL.listTitle} />}
        renderItem={(report) => (
          <PublicReportRow
            report={report}
            current={report.id === portal.reportId}
            onPress={() => portal.change({ reportId: report.id, spot: undefined })}
          />
        )}
        empty={<StateMessage icon="travel-explore" {...noReports(portal)} />}
      />
    </TabBarCover>
  );
}
