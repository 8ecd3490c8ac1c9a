import { useQuery } from "@tanstack/react-query";
import type { ImageSource } from "expo-image";
import { chosenPhoto, type Draft } from "@/storage/draft";
import { useOutbox } from "./use-outbox";

export function useDraftPhoto(draft: Draft): ImageSource | undefined {
  const { drafts } = useOutbox();
  const photo = chosenPhoto(draft);
  return useQuery({
    queryKey: ["draft photo", photo],
    queryFn: async () => ({ uri: await drafts.locatePhoto(photo) }),
    networkMode: "always",
    placeholderData: (previous) => previous,
  }).data;
}
