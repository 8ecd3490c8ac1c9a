import type { PublicReport } from "@townmend/core";
import type { ReactNode } from "react";
import { useServerPhoto } from "@/components/ui/Photo";
import { ReportRow } from "@/components/ui/ReportRow";
import { statusTag } from "@/components/ui/Tag";
import { formatDay } from "@/utils/dates";

export function PublicReportRow({
  report,
  onPress,
}: {
  report: PublicReport;
  onPress: () => void;
}): ReactNode {
  return (
    <ReportRow
      thumbnail={useServerPhoto(report, "thumb")}
      title={report.category.name}
      place={report.municipality.name}
      when={formatDay(report.date)}
      tags={[statusTag(report.status)]}
      onPress={onPress}
    />
  );
}
