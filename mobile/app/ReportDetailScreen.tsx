import { canDelete } from "@townmend/core";
import type { ReactNode } from "react";
import { CitizenReport } from "@/components/report/CitizenReport";
import { DuplicateWarning } from "@/components/report/DuplicateWarning";
import { ReportLoader } from "@/components/report/ReportLoader";
import { UnsentReport } from "@/components/report/UnsentReport";
import { CasePane } from "@/components/staff/CasePane";
import { ScreenFrame } from "@/components/ui/Screen";
import { useUnsentReport } from "@/hooks/use-outbox";
import { useSession } from "@/stores/session";
import { useGo, type ScreenProps } from "./navigation/routes";

function Detail({ id }: { id: string }): ReactNode {
  const go = useGo();
  const draft = useUnsentReport(id);
  const isStaff = useSession(({ identity }) => identity?.role === "staff");
  const back = (): void => go.goBack();

  if (draft) return <UnsentReport draft={draft} onBack={back} />;
  if (isStaff)
    return <CasePane id={id} onOpen={(next) => go.setParams({ id: next })} onClose={back} />;
  return (
    <ReportLoader id={id} onBack={back}>
      {(report, notice) => (
        <CitizenReport
          report={report}
          notice={
            <>
              {notice}
              {canDelete(report.status) && <DuplicateWarning report={report} />}
            </>
          }
          onBack={back}
        />
      )}
    </ReportLoader>
  );
}

export function ReportDetailScreen({ route }: ScreenProps<"ReportDetail">): ReactNode {
  return (
    <ScreenFrame>
      <Detail key={route.params.id} id={route.params.id} />
    </ScreenFrame>
  );
}
