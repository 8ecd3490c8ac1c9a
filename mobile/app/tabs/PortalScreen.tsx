import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { PORTAL } from "@/constants/wording/portal";

export function PortalScreen(): ReactNode {
  return <Screen title={PORTAL.title} />;
}
