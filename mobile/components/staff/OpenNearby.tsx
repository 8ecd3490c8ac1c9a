import { useQuery } from "@tanstack/react-query";
import { distanceM, type Report } from "@townmend/core";
import { useState, type ReactNode } from "react";
import { QueueItem } from "@/components/queue/QueueItem";
import { Section } from "@/components/ui/Section";
import { STAFF } from "@/constants/wording/queue";
import { useHttp } from "@/hooks/use-parts";
import { fetchOpenNearby } from "@/services/staff";
import { formatDistance } from "@/utils/places";

const COLLAPSED_ROW_COUNT = 1;

export function OpenNearby({
  report,
  onOpen,
}: {
  report: Report;
  onOpen: (id: string) => void;
}): ReactNode {
  const http = useHttp();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data } = useQuery({
    queryKey: ["reports", "near", report.id],
    queryFn: () => fetchOpenNearby(http, report.id),
  });
  if (!data?.items.length) return null;

  const visibleRows = isExpanded ? data.items : data.items.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = {
    label: STAFF.showAllNearby(data.items.length),
    onPress: () => setIsExpanded(true),
  };
  return (
    <Section
      title={STAFF.nearby}
      action={visibleRows.length < data.items.length ? expandAction : undefined}
    >
      {visibleRows.map((row) => (
        <QueueItem
          key={row.id}
          row={row}
          remark={STAFF.away(formatDistance(distanceM(report, row)))}
          onPress={() => onOpen(row.id)}
        />
      ))}
    </Section>
  );
}
