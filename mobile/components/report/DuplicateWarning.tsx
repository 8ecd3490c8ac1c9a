import { isPossibleDuplicate, type Report } from "@townmend/core";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/Banner";
import { REVIEW } from "@/constants/wording/new-report";
import { REPORT } from "@/constants/wording/report";
import { useOwnReports } from "@/hooks/use-own-reports";

/** Review cannot check for duplicates offline, so this repeats the check on a sent `report`. */
export function DuplicateWarning({ report }: { report: Report }): ReactNode {
  const earlierReport = useOwnReports().reports.find(
    (other) => other.submittedAt < report.submittedAt && isPossibleDuplicate(other, report),
  );
  if (!earlierReport) return null;
  return (
    <Banner
      tone="warning"
      title={REVIEW.duplicateTitle}
      text={REPORT.duplicateHint(REPORT.reference(earlierReport.reference))}
    />
  );
}
