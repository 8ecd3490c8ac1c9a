import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/routes";
import { PortalBody } from "@/components/portal/PortalBody";
import { PortalHeader } from "@/components/portal/PortalHeader";
import { Pending } from "@/components/ui/Pending";
import { ScreenFrame } from "@/components/ui/Screen";
import { usePortalState } from "@/hooks/use-portal-state";
import { useCoverage } from "@/hooks/use-portal-view";

export function PortalScreen({ route }: ScreenProps<"Portal">): ReactNode {
  const portal = usePortalState(route.params);
  const coverage = useCoverage(portal);
  const start = portal.camera ?? coverage.data;
  return (
    <ScreenFrame>
      <PortalHeader portal={portal} />
      {start ? <PortalBody portal={portal} start={start} /> : <Pending query={coverage} />}
    </ScreenFrame>
  );
}
