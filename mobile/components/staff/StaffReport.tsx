import type { Report } from "@townmend/core";
import type { ReactNode } from "react";
import { Note } from "@/components/report/Note";
import { PlaceCard } from "@/components/report/PlaceCard";
import { ReportPhoto } from "@/components/report/ReportPhoto";
import { SuggestionCard } from "@/components/report/SuggestionCard";
import { Timeline } from "@/components/report/Timeline";
import { Columns } from "@/components/ui/Layout";
import { Pane } from "@/components/ui/Screen";
import type { Action } from "@/components/ui/Touchable";
import { SIZE } from "@/constants/theme";
import { REVIEW } from "@/constants/wording/new-report";
import { REPORT } from "@/constants/wording/report";
import { formatMoment } from "@/utils/dates";
import { ManageReport } from "./ManageReport";
import { OpenNearby } from "./OpenNearby";
import { StaffMessages } from "./StaffMessages";
import { StatusActions } from "./StatusActions";

interface Props {
  report: Report;
  notice: ReactNode;
  onward: Action;
  onOpen: (id: string) => void;
  onHandedOver: (municipality: string) => void;
  onBack: () => void;
}

export function StaffReport({
  report,
  notice,
  onward,
  onOpen,
  onHandedOver,
  onBack,
}: Props): ReactNode {
  return (
    <Pane
      title={report.category.name}
      subtitle={`${REPORT.reference(report.reference)} · ${REVIEW.taken(formatMoment(report.capturedAt))}`}
      maxWidth={SIZE.twoColumns}
      onBack={onBack}
      footer={<StatusActions report={report} onward={onward} />}
    >
      {notice}
      <Columns>
        <>
          <ReportPhoto report={report} />
          <Note text={report.note} />
          <SuggestionCard suggestion={report.suggestion} />
        </>
        <>
          <PlaceCard pin={report} address={report.address} />
          <OpenNearby report={report} onOpen={onOpen} />
        </>
      </Columns>
      <Columns>
        <>
          <StaffMessages report={report} />
          <Timeline report={report} />
        </>
        <ManageReport report={report} onHandedOver={onHandedOver} />
      </Columns>
    </Pane>
  );
}
