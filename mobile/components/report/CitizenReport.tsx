import { useIsFocused } from "@react-navigation/native";
import { canDelete, type ReadMark, type Report } from "@townmend/core";
import { useEffect, useState, type ReactNode } from "react";
import { Banner } from "@/components/ui/Banner";
import { RowGroup } from "@/components/ui/Card";
import { Confirmation } from "@/components/ui/Confirmation";
import { MenuRow } from "@/components/ui/MenuRow";
import { Pane } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { REPORT } from "@/constants/wording/report";
import { useAction } from "@/hooks/use-action";
import { useOnline } from "@/hooks/use-online";
import { deleteReport, markSeen } from "@/services/reports";
import { Note } from "./Note";
import { PlaceCard } from "./PlaceCard";
import { PortalSwitch } from "./PortalSwitch";
import { ReplyBox } from "./ReplyBox";
import { ReportPhoto } from "./ReportPhoto";
import { SuggestionCard } from "./SuggestionCard";
import { Thread } from "./Thread";
import { Timeline } from "./Timeline";

/** Clears the badges for what is on screen, and for nothing that came after it. */
function useMarkSeen({ id, messages, unreadMessages, unreadUpdates }: Report): void {
  const { mutate } = useAction((http, mark: ReadMark) => markSeen(http, id, mark));
  const messageId = messages.at(-1)?.id;
  const unread = unreadMessages + unreadUpdates;
  const [focused, online] = [useIsFocused(), useOnline()];
  useEffect(() => {
    if (focused && online && unread > 0) mutate({ messageId });
  }, [focused, online, unread, messageId, mutate]);
}

interface Props {
  report: Report;
  notice: ReactNode;
  onBack: () => void;
}

export function CitizenReport({ report, notice, onBack }: Props): ReactNode {
  const { id, municipality, messages } = report;
  const [confirming, setConfirming] = useState(false);
  const deleting = useAction((http) => deleteReport(http, id));
  useMarkSeen(report);

  return (
    <Pane
      title={report.category.name}
      subtitle={`${REPORT.reference(report.reference)} · ${municipality.name}`}
      onBack={onBack}
    >
      {notice}
      {report.status === "submitted" && messages.length === 0 && (
        <Banner tone="success" text={REPORT.received(municipality.name)} />
      )}
      <ReportPhoto report={report} />
      <Note text={report.note} />
      <SuggestionCard suggestion={report.suggestion} />
      <Timeline report={report} />
      <Section title={REPORT.messages}>
        <Thread messages={messages} side="citizen" />
        <ReplyBox reportId={id} recipient={municipality.name} />
      </Section>
      <Section title={REPORT.place}>
        <PlaceCard pin={report} address={report.address} />
      </Section>
      <RowGroup>
        <PortalSwitch report={report} side="citizen" />
        {canDelete(report.status) && (
          <MenuRow
            icon="delete-outline"
            color="danger"
            title={REPORT.delete}
            onPress={() => setConfirming(true)}
          />
        )}
      </RowGroup>
      {confirming && (
        <Confirmation
          words={REPORT.deleting}
          progress={deleting}
          onConfirm={() => deleting.mutate(undefined, { onSuccess: onBack })}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Pane>
  );
}
