import { useState, type ReactNode } from "react";
import { CitizenReport } from "@/components/report/CitizenReport";
import { ReportLoader } from "@/components/report/ReportLoader";
import { Button } from "@/components/ui/Button";
import { Pane } from "@/components/ui/Screen";
import { StateMessage } from "@/components/ui/StateMessage";
import { STAFF } from "@/constants/wording/queue";
import { REPORT } from "@/constants/wording/report";
import { useNextReport } from "@/hooks/use-next-report";
import { useSession } from "@/stores/session";
import { StaffReport } from "./StaffReport";

interface Props {
  id: string;
  onOpen: (id: string) => void;
  onClose: () => void;
}

/** A report as staff open it, alone on a phone or beside the queue. Give it the id as its key. */
export function CasePane({ id, onOpen, onClose }: Props): ReactNode {
  const userId = useSession(({ identity }) => identity?.userId);
  const [handedTo, setHandedTo] = useState<string>();
  const nextId = useNextReport(id);
  const onward = nextId
    ? { label: STAFF.next, onPress: () => onOpen(nextId) }
    : { label: STAFF.backToQueue, onPress: onClose };

  if (handedTo) {
    return (
      <Pane
        title={REPORT.title}
        onBack={onClose}
        footer={<Button icon="arrow-forward" {...onward} />}
      >
        <StateMessage
          icon="move-up"
          title={STAFF.handedOver(handedTo)}
          hint={STAFF.handedOverHint}
        />
      </Pane>
    );
  }
  return (
    <ReportLoader id={id} onBack={onClose}>
      {(report, notice) =>
        // One they filed before they became staff is theirs to follow, and a colleague's to handle.
        report.userId === userId ? (
          <CitizenReport report={report} notice={notice} onBack={onClose} />
        ) : (
          <StaffReport
            report={report}
            notice={notice}
            onward={onward}
            onOpen={onOpen}
            onHandedOver={setHandedTo}
            onBack={onClose}
          />
        )
      }
    </ReportLoader>
  );
}
