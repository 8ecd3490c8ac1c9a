import type { PublicReport } from "@townmend/core";
import type { ReactNode } from "react";
import { useServerPhoto } from "@/components/ui/Photo";
import { ReportRow } from "@/components/ui/ReportRow";
import { statusTag } from "@/components/ui/Tag";
import { formatDay } from "@/utils/dates";

interface Props {
  report: PublicReport;
  current?: boolean;
  onPress: () => void;
}

export function PublicReportRow({ report, ...rest }: Props): ReactNode {
  return (
    <ReportRow
      {...rest}
      thumbnail={useServerPhoto(report, "thumb")}
      title={report.category.name}
      place={report.municipality.name}
      when={formatDay(report.date)}
      tags={[statusTag(report.status)]}
    />
  );
}
