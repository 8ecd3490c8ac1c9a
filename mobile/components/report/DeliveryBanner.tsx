import type { ReactNode } from "react";
import { Banner } from "@/components/ui/Banner";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { OUTBOX } from "@/constants/wording/outbox";
import { useOnline } from "@/hooks/use-online";
import { useUploadProgress } from "@/hooks/use-outbox";
import type { Delivery } from "@/storage/draft";
import { MAX_ATTEMPTS } from "@/stores/delivery";
import { formatMoment } from "@/utils/dates";

function whyWaiting(
  { state, failures, notBefore }: Extract<Delivery, { notBefore: number }>,
  online: boolean,
): string {
  if (state === "limited") return OUTBOX.waitsForLimit(formatMoment(notBefore));
  if (!online) return OUTBOX.waitsForConnection;
  return notBefore > 0
    ? OUTBOX.waitsAfterFailure(failures + 1, MAX_ATTEMPTS, formatMoment(notBefore))
    : OUTBOX.waitsForTurn;
}

/** Why a queued report is not on the server yet, and what happens next. */
export function DeliveryBanner({ id, delivery }: { id: string; delivery: Delivery }): ReactNode {
  const progress = useUploadProgress(id);
  const online = useOnline();

  if (progress !== undefined) {
    return (
      <Banner tone="waiting" text={OUTBOX.uploading}>
        <ProgressBar label={OUTBOX.uploading} fraction={progress} />
      </Banner>
    );
  }
  if (delivery.state === "refused")
    return <Banner tone="error" title={delivery.reason} text={OUTBOX.refused} />;
  if (delivery.state === "failed")
    return <Banner tone="error" title={OUTBOX.failedTitle} text={OUTBOX.failed} />;
  return <Banner tone="waiting" title={OUTBOX.queuedTitle} text={whyWaiting(delivery, online)} />;
}
