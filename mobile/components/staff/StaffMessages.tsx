import type { Report } from "@townmend/core";
import type { ReactNode } from "react";
import { ReplyBox } from "@/components/report/ReplyBox";
import { Thread } from "@/components/report/Thread";
import { Banner, FailureBanner } from "@/components/ui/Banner";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { QUEUE, STAFF } from "@/constants/wording/queue";
import { REPORT } from "@/constants/wording/report";
import { useAction } from "@/hooks/use-action";
import { markSeen } from "@/services/reports";

export function StaffMessages({
  report: { id, messages, awaitingReply, reporterName },
}: {
  report: Report;
}): ReactNode {
  const dismissing = useAction((http) => markSeen(http, id, { messageId: messages.at(-1)?.id }));
  return (
    <Section title={REPORT.messages}>
      <Thread messages={messages} side="staff" />
      {awaitingReply && (
        <Banner
          tone="warning"
          title={QUEUE.awaitingReply}
          text={STAFF.awaitingHint}
          actions={[{ label: STAFF.dismissAwaiting, onPress: dismissing.mutate }]}
        />
      )}
      <FailureBanner error={dismissing.error} />
      {reporterName ? (
        <ReplyBox reportId={id} recipient={reporterName} />
      ) : (
        <Text color="muted">{STAFF.nobodyToWrite}</Text>
      )}
    </Section>
  );
}
