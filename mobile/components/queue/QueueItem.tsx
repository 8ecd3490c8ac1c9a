import type { ComponentProps, ReactNode } from "react";
import { useServerPhoto } from "@/components/ui/Photo";
import { ReportRow } from "@/components/ui/ReportRow";
import { statusTag } from "@/components/ui/Tag";
import { QUEUE } from "@/constants/wording/queue";
import { REPORT } from "@/constants/wording/report";
import { formatAge } from "@/utils/dates";
import type { SteadyRow } from "@/utils/steady-rows";

interface Props extends Pick<
  ComponentProps<typeof ReportRow>,
  "current" | "ticked" | "onPress" | "onLongPress"
> {
  row: SteadyRow;
  /** Takes the place of the reference. */
  remark?: string;
}

export function QueueItem({
  row,
  remark = REPORT.reference(row.reference),
  ...rest
}: Props): ReactNode {
  return (
    <ReportRow
      {...rest}
      thumbnail={useServerPhoto(row, "thumb")}
      title={row.category.name}
      place={row.address}
      note={row.note}
      when={formatAge(row.submittedAt)}
      tags={[
        statusTag(row.status),
        { text: row.left ? QUEUE.left : remark, color: "muted", icon: row.left && "check" },
        row.awaitingReply && { text: QUEUE.awaitingReply, color: "danger", icon: "chat-bubble" },
      ]}
    />
  );
}
