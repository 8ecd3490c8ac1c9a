import { isOpen, type Report } from "@townmend/core";
import { useState, type ReactNode } from "react";
import { PortalSwitch } from "@/components/report/PortalSwitch";
import { FailureBanner } from "@/components/ui/Banner";
import { RowGroup } from "@/components/ui/Card";
import { MenuRow } from "@/components/ui/MenuRow";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { STAFF } from "@/constants/wording/queue";
import { useChangeReport } from "@/hooks/use-report";
import { CategoryChips } from "./CategoryChips";
import { HandoverSheet } from "./HandoverSheet";

interface Props {
  report: Report;
  onHandedOver: (municipality: string) => void;
}

/** The ways to deal with an honest report that is misfiled, misrouted or shows too much. */
export function ManageReport({ report, onHandedOver }: Props): ReactNode {
  const [sheet, setSheet] = useState<"category" | "handover">();
  const correcting = useChangeReport(report.id);
  const close = (): void => setSheet(undefined);
  const open = isOpen(report.status);

  return (
    <Section title={STAFF.manage}>
      <RowGroup>
        {open && (
          <MenuRow
            icon={report.category.icon}
            title={STAFF.correctCategory}
            detail={report.category.name}
            onPress={() => setSheet("category")}
          />
        )}
        {open && (
          <MenuRow
            icon="move-up"
            title={STAFF.handOver}
            detail={STAFF.handOverHint}
            onPress={() => setSheet("handover")}
          />
        )}
        <PortalSwitch report={report} side="staff" />
      </RowGroup>
      {sheet === "handover" && (
        <HandoverSheet reportId={report.id} onHandedOver={onHandedOver} onClose={close} />
      )}
      {sheet === "category" && (
        <Sheet
          title={STAFF.correctCategory}
          onClose={close}
          footer={correcting.error && <FailureBanner error={correcting.error} />}
        >
          <CategoryChips
            onlyActive
            selected={[report.categoryId]}
            onPress={(categoryId) => correcting.mutate({ categoryId }, { onSuccess: close })}
          />
        </Sheet>
      )}
    </Section>
  );
}
