import type { Report, Role } from "@townmend/core";
import type { ReactNode } from "react";
import { FailureBanner } from "@/components/ui/Banner";
import { SwitchRow } from "@/components/ui/MenuRow";
import { REPORT } from "@/constants/wording/report";
import { useChangeReport } from "@/hooks/use-report";

const SIDES = {
  citizen: { own: "hiddenByCitizen", other: "hiddenByStaff", hint: REPORT.publicSees },
  staff: { own: "hiddenByStaff", other: "hiddenByCitizen", hint: REPORT.staffPortalHint },
} as const;

/** One side's say in whether the report is public. It is, only while both allow it. */
export function PortalSwitch({ report, side }: { report: Report; side: Role }): ReactNode {
  const { own, other, hint } = SIDES[side];
  const { mutate, error, isPending, variables } = useChangeReport(report.id);
  return (
    <>
      <SwitchRow
        icon={report.isPublic ? "public" : "public-off"}
        title={report[other] ? REPORT.allowOnPortal : REPORT.onPortal}
        detail={report[other] ? REPORT[other] : hint}
        value={isPending ? variables.isPublic === true : !report[own]}
        onChange={(isPublic) => mutate({ isPublic })}
      />
      <FailureBanner error={error} />
    </>
  );
}
