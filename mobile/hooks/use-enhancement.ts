import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { enhancePhoto } from "@/services/enhance/enhance";
import type { Draft, PhotoRef } from "@/storage/draft";
import { newId } from "@/utils/new-id";
import { useOutbox } from "./use-outbox";

/** Makes the draft's enhanced photo if it has none. If that fails, the original goes on alone. */
export function useEnhancement({ id, original, enhanced }: Draft): "working" | "done" | "failed" {
  const { drafts } = useOutbox();
  const { mutate, isError } = useMutation({
    async mutationFn(source: PhotoRef) {
      const uri = await drafts.locatePhoto(source);
      if (!uri) throw new Error("The photo is gone.");
      const result = await enhancePhoto(uri);
      if (drafts.find(id)?.original !== source) return;
      await drafts.change(id, { enhanced: await drafts.keepPhoto(`${newId()}.jpg`, result) });
    },
  });

  useEffect(() => {
    if (!enhanced) mutate(original);
  }, [enhanced, original, mutate]);

  if (enhanced) return "done";
  return isError ? "failed" : "working";
}
