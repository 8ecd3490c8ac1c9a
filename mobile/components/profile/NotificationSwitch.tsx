import type { ReactNode } from "react";
import { FailureBanner } from "@/components/ui/Banner";
import { SwitchRow } from "@/components/ui/MenuRow";
import { PROFILE } from "@/constants/wording/profile";
import { usePushReach } from "@/hooks/use-push";
import { useChangeUser } from "@/hooks/use-user";

export function NotificationSwitch({ on }: { on: boolean }): ReactNode {
  const { mutate, error, isPending, variables } = useChangeUser();
  return (
    <>
      <SwitchRow
        icon="notifications"
        title={PROFILE.notifications}
        detail={PROFILE.notificationsHint[usePushReach()]}
        value={isPending ? variables.notificationsOn === true : on}
        onChange={(notificationsOn) => mutate({ notificationsOn })}
      />
      <FailureBanner error={error} />
    </>
  );
}
