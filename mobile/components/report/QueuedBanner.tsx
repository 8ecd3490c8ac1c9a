import type { ReactNode } from "react";
import { Banner } from "@/components/ui/Banner";
import { OUTBOX } from "@/constants/wording/outbox";
import { useUnsentReports } from "@/hooks/use-outbox";
import { dueAt } from "@/stores/delivery";

export function QueuedBanner(): ReactNode {
  const { length } = useUnsentReports().filter(({ delivery }) => dueAt(delivery) < Infinity);
  return length > 0 && <Banner tone="waiting" text={OUTBOX.queuedBanner(length)} />;
}
