import type { User } from "@townmend/core";
import { useState, type ReactNode } from "react";
import { useGo } from "@/app/navigation/routes";
import { NameSheet } from "@/components/profile/NameSheet";
import { NotificationSwitch } from "@/components/profile/NotificationSwitch";
import { Portrait } from "@/components/profile/Portrait";
import { RowGroup } from "@/components/ui/Card";
import { Confirmation } from "@/components/ui/Confirmation";
import { MenuRow } from "@/components/ui/MenuRow";
import { Pending } from "@/components/ui/Pending";
import { Screen } from "@/components/ui/Screen";
import { Spinner } from "@/components/ui/Spinner";
import { PROFILE } from "@/constants/wording/profile";
import { SCORE } from "@/constants/wording/score";
import { TABS } from "@/constants/wording/tabs";
import { useDeleteAccount, useSignOut } from "@/hooks/use-leave";
import { useUnsentReports } from "@/hooks/use-outbox";
import { useUser } from "@/hooks/use-user";

function Settings({ user }: { user: User }): ReactNode {
  const go = useGo();
  const [renaming, setRenaming] = useState(false);
  const isCitizen = user.role === "citizen";
  return (
    <>
      <Portrait user={user} />
      <RowGroup>
        <MenuRow
          icon="badge"
          title={PROFILE.displayName}
          detail={user.displayName}
          onPress={() => setRenaming(true)}
        />
        {isCitizen && (
          <MenuRow
            icon="emoji-events"
            title={SCORE.title}
            detail={`${SCORE.points(user.score)} · ${SCORE.level(user.level)}`}
            onPress={() => go.navigate("Score")}
          />
        )}
        {isCitizen && <NotificationSwitch on={user.notificationsOn} />}
      </RowGroup>
      {renaming && <NameSheet user={user} onClose={() => setRenaming(false)} />}
    </>
  );
}

export function ProfileScreen(): ReactNode {
  const user = useUser();
  const unsent = useUnsentReports().length;
  const signingOut = useSignOut();
  const deleting = useDeleteAccount();
  const [asking, setAsking] = useState<"signOut" | "delete">();
  const cancel = (): void => setAsking(undefined);

  return (
    <Screen title={TABS.Profile}>
      {user.data ? <Settings user={user.data} /> : <Pending query={user} />}
      {signingOut.isPending ? (
        <Spinner />
      ) : (
        <RowGroup>
          <MenuRow
            icon="logout"
            title={PROFILE.signOut}
            onPress={unsent > 0 ? () => setAsking("signOut") : signingOut.mutate}
          />
          <MenuRow
            icon="delete-forever"
            color="danger"
            title={PROFILE.deleteAccount}
            onPress={() => setAsking("delete")}
          />
        </RowGroup>
      )}
      {asking === "signOut" && (
        <Confirmation
          words={PROFILE.signingOut(unsent)}
          progress={signingOut}
          onConfirm={signingOut.mutate}
          onCancel={cancel}
        />
      )}
      {asking === "delete" && (
        <Confirmation
          words={PROFILE.deletingAccount}
          progress={deleting}
          onConfirm={deleting.mutate}
          onCancel={cancel}
        />
      )}
    </Screen>
  );
}
