import { REVIEW } from "@/constants/wording/new-report";
import { OUTBOX } from "@/constants/wording/outbox";
import type { Draft } from "@/storage/draft";
import { formatPoint } from "./places";

export function draftTitle({ category, suggestion }: Draft): string {
  return suggestion ? REVIEW.suggested(suggestion.name) : (category?.name ?? OUTBOX.untitled);
}

export function draftPlace({ address, pin, delivery }: Draft): string {
  return (delivery && address) ?? (pin ? formatPoint(pin) : OUTBOX.noPin);
}
