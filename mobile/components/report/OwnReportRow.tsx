import type { OwnReport } from "@townmend/core";
import type { ReactNode } from "react";
import { useGo } from "@/app/navigation/routes";
import { useServerPhoto } from "@/components/ui/Photo";
import { ReportRow } from "@/components/ui/ReportRow";
import { statusTag } from "@/components/ui/Tag";
import { MY_REPORTS } from "@/constants/wording/home";
import { useResumeDraft, useUnsentTag } from "@/hooks/use-draft";
import { useDraftPhoto } from "@/hooks/use-draft-photo";
import { useOutbox } from "@/hooks/use-outbox";
import type { Draft } from "@/storage/draft";
import { formatDay } from "@/utils/dates";
import { draftPlace, draftTitle } from "@/utils/drafts";

function SentRow({ report }: { report: OwnReport }): ReactNode {
  const go = useGo();
  const { id, unreadMessages, unreadUpdates } = report;
  return (
    <ReportRow
      thumbnail={useServerPhoto(report, "thumb")}
      title={report.category.name}
      place={report.address}
      when={formatDay(report.submittedAt)}
      tags={[
        statusTag(report.status),
        unreadMessages > 0 && {
          text: MY_REPORTS.newMessages(unreadMessages),
          color: "danger",
          icon: "chat-bubble",
          solid: true,
        },
        unreadUpdates > 0 &&
          unreadMessages === 0 && { text: MY_REPORTS.updated, color: "ink", solid: true },
      ]}
      onPress={() => go.navigate("ReportDetail", { id })}
    />
  );
}

function UnsentRow({ draft }: { draft: Draft }): ReactNode {
  const go = useGo();
  const { outbox } = useOutbox();
  const resume = useResumeDraft(draft, "push");
  const { id, delivery } = draft;

  function open(): void {
    if (delivery?.state === "failed") void outbox.send(id);
    go.navigate("ReportDetail", { id });
  }

  return (
    <ReportRow
      thumbnail={useDraftPhoto(draft)}
      title={draftTitle(draft)}
      place={delivery?.state === "refused" ? delivery.reason : draftPlace(draft)}
      when={formatDay(draft.capturedAt)}
      tags={[useUnsentTag(draft)]}
      onPress={delivery ? open : resume}
    />
  );
}

/** One of the citizen's reports, whether the server has it yet or not. */
export function OwnReportRow({ report }: { report: OwnReport | Draft }): ReactNode {
  return "delivery" in report ? <UnsentRow draft={report} /> : <SentRow report={report} />;
}
