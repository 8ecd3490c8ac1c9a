import { displayNameSchema, TEXT_LIMITS, type User } from "@townmend/core";
import { useState, type ReactNode } from "react";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { COMMON } from "@/constants/wording/common";
import { PROFILE } from "@/constants/wording/profile";
import { useCheckedText } from "@/hooks/use-checked-text";
import { useChangeUser } from "@/hooks/use-user";

export function NameSheet({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const name = useCheckedText(displayNameSchema, useState(user.displayName));
  const saving = useChangeUser();

  function save(): void {
    const displayName = name.check();
    if (displayName) saving.mutate({ displayName }, { onSuccess: onClose });
  }

  return (
    <Sheet
      title={PROFILE.displayName}
      onClose={onClose}
      footer={<Button label={COMMON.save} busy={saving.isPending} onPress={save} />}
    >
      <Text color="muted">{PROFILE.displayNameHint[user.role]}</Text>
      <Field
        autoFocus
        selectTextOnFocus
        label={PROFILE.displayName}
        limit={TEXT_LIMITS.displayName}
        onSubmitEditing={save}
        {...name.field}
      />
      <FailureBanner error={saving.error} />
    </Sheet>
  );
}
