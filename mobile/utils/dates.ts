import type { Period } from "@townmend/core";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { parseISO } from "date-fns/parseISO";
import { COMMON } from "@/constants/wording/common";

/** The device's calendar day as YYYY-MM-DD. */
export function toDay(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

/** "7 Jan 2027", from a day or an instant. */
export function formatDay(iso: string): string {
  return format(parseISO(iso), "d MMM yyyy");
}

/** "7 Jan 2027, 14:05", in the device's time zone. */
export function formatMoment(instant: string | number): string {
  return format(instant, "d MMM yyyy, HH:mm");
}

/** "3 hours", "12 days". */
export function formatSpan(ms: number): string {
  return formatDistanceStrict(0, Math.max(0, ms));
}

export function formatAge(instant: string): string {
  return formatSpan(Date.now() - Date.parse(instant));
}

export function formatPeriod({ from, to }: Period): string {
  return COMMON.period(from && formatDay(from), to && formatDay(to));
}
