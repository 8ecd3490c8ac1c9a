import {
  OPEN_STATUSES,
  STATUSES,
  type QueueFilter,
  type QueuePage,
  type Status,
} from "@townmend/core";
import type { ReactNode } from "react";
import { useGo } from "@/app/navigation/routes";
import { Chip, ChipBar } from "@/components/ui/Chip";
import { COMMON, STATUS_NAMES } from "@/constants/wording/common";
import { QUEUE } from "@/constants/wording/queue";
import { EVERY } from "@/utils/queue-params";

interface Props {
  filter: QueueFilter;
  totals: QueuePage | undefined;
}

export function StatusChips({ filter, totals }: Props): ReactNode {
  const go = useGo();
  // The totals know nothing of a search or a period, and would contradict the list.
  const counts = filter.q || filter.from || filter.to ? undefined : totals;

  function chip(label: string, statuses: readonly Status[], dot?: Status): ReactNode {
    const status = statuses === STATUSES ? EVERY : statuses.join();
    return (
      <Chip
        key={label}
        label={label}
        dot={dot}
        count={counts && statuses.reduce((sum, each) => sum + counts.categoryCounts[each], 0)}
        selected={!filter.awaitingReply && status === (filter.status?.join() ?? EVERY)}
        onPress={() => go.setParams({ status, awaitingReply: undefined })}
      />
    );
  }
  const [submitted, ...later] = STATUSES.map((status) =>
    chip(STATUS_NAMES[status], [status], status),
  );

  return (
    <ChipBar label={COMMON.status}>
      {chip(QUEUE.open, OPEN_STATUSES)}
      {submitted}
      <Chip
        icon="chat-bubble-outline"
        label={QUEUE.awaitingReply}
        count={counts?.awaitingReplyCount}
        selected={filter.awaitingReply === true}
        onPress={() => go.setParams({ status: undefined, awaitingReply: "true" })}
      />
      {later}
      {chip(COMMON.all, STATUSES)}
    </ChipBar>
  );
}
