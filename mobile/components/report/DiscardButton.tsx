import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Confirmation } from "@/components/ui/Confirmation";
import { OUTBOX } from "@/constants/wording/outbox";
import { useOutbox, useUploadProgress } from "@/hooks/use-outbox";

export function DiscardButton({
  id,
  onDiscarded,
}: {
  id: string;
  onDiscarded?: () => void;
}): ReactNode {
  const { drafts, outbox } = useOutbox();
  const sending = useUploadProgress(id) !== undefined;
  const [confirming, setConfirming] = useState(false);

  function discard(): void {
    onDiscarded?.();
    if (sending) outbox.interrupt();
    void drafts.discard(id);
  }

  return (
    <>
      <Button
        grow
        look="tinted"
        color="danger"
        label={OUTBOX.discard}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <Confirmation
          words={OUTBOX.discarding}
          onConfirm={discard}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
