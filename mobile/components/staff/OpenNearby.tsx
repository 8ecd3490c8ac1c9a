import { useQuery } from "@tanstack/react-query";
import { distanceM, type Report } from "@townmend/core";
import type { ReactNode } from "react";
import { QueueItem } from "@/components/queue/QueueItem";
import { Section } from "@/components/ui/Section";
import { STAFF } from "@/constants/wording/queue";
import { useHttp } from "@/hooks/use-parts";
import { fetchOpenNearby } from "@/services/staff";
import { formatDistance } from "@/utils/places";

export function OpenNearby({
  report,
  onOpen,
}: {
  report: Report;
  onOpen: (id: string) => void;
}): ReactNode {
  const http = useHttp();
  const { data } = useQuery({
    queryKey: ["reports", "near", report.id],
    queryFn: () => fetchOpenNearby(http, report.id),
  });
  if (!data?.items.length) return null;
  return (
    <Section title={STAFF.nearby}>
      {data.items.map((row) => (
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
