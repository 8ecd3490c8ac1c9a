import type { Report } from "@townmend/core";
import type { ReactNode } from "react";
import { Pending, StaleNotice } from "@/components/ui/Pending";
import { Pane } from "@/components/ui/Screen";
import { StateMessage } from "@/components/ui/StateMessage";
import { REPORT } from "@/constants/wording/report";
import { useReport } from "@/hooks/use-report";
import { hasCode } from "@/services/http";

export function ReportGone({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <Pane title={REPORT.title} onBack={onBack}>
      <StateMessage icon="search-off" title={REPORT.gone} hint={REPORT.goneHint} />
    </Pane>
  );
}

interface Props {
  id: string;
  onBack: () => void;
  /** `notice` says so when the report could not be refreshed. */
  children: (report: Report, notice: ReactNode) => ReactNode;
}

/** Keeps a report fresh, and stands in for it while it is loading, unreachable or gone. */
export function ReportLoader({ id, onBack, children }: Props): ReactNode {
  const query = useReport(id);
  if (hasCode(query.error, "not_found", "invalid")) return <ReportGone onBack={onBack} />;
  if (query.data) return children(query.data, <StaleNotice query={query} />);
  return (
    <Pane title={REPORT.title} onBack={onBack}>
      <Pending query={query} />
    </Pane>
  );
}
