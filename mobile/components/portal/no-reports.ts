import type { Action } from "@/components/ui/Touchable";
import { COMMON } from "@/constants/wording/common";
import { PORTAL } from "@/constants/wording/portal";
import type { Portal } from "@/hooks/use-portal-state";

/** Why an area shows nothing, and the way out. The map and the list say the same. */
export function noReports({ filter, change }: Portal): {
  title: string;
  hint: string;
  action: Action;
} {
  if (Object.values(filter).some(Boolean)) {
    const action = { label: COMMON.clearFilters, onPress: () => change({ filter: {} }) };
    return { title: PORTAL.noMatchTitle, hint: PORTAL.noMatchHint, action };
  }
  const action = { label: PORTAL.showCovered, onPress: () => change({ camera: undefined }) };
  return { title: PORTAL.emptyTitle, hint: PORTAL.emptyHint, action };
}
