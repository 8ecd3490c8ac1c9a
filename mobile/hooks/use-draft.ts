import { useGo } from "@/app/navigation/routes";
import { statusTag, type TagProps } from "@/components/ui/Tag";
import { HOME } from "@/constants/wording/home";
import { OUTBOX } from "@/constants/wording/outbox";
import type { Draft } from "@/storage/draft";
import { useOutbox, useUploadProgress } from "./use-outbox";

export function useUnsentTag({ id, delivery }: Draft): TagProps {
  const progress = useUploadProgress(id);
  if (progress !== undefined) return { text: OUTBOX.sending(progress), color: "queued" };
  if (!delivery) return { text: HOME.draft, color: "queued" };
  if (delivery.state === "failed") return { text: OUTBOX.failedTag, color: "danger" };
  if (delivery.state === "refused") return { text: OUTBOX.refusedTag, color: "danger" };
  return statusTag("queued");
}

/** Opens a draft where it was left. A refused report becomes a draft again, beside any others. */
export function useResumeDraft(
  { id, category, suggestion }: Draft,
  how: "push" | "replace",
): () => void {
  const go = useGo();
  const { drafts } = useOutbox();
  return () => {
    go[how]("NewReport", { draftId: id, screen: (category ?? suggestion) ? "Review" : "Enhance" });
    void drafts.change(id, { delivery: null });
  };
}
