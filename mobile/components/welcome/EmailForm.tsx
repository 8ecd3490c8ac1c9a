import { useMutation } from "@tanstack/react-query";
import { emailSchema } from "@townmend/core";
import { useState, type ReactNode } from "react";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Text } from "@/components/ui/Text";
import { COMMON } from "@/constants/wording/common";
import { WELCOME } from "@/constants/wording/welcome";
import { useCheckedText } from "@/hooks/use-checked-text";
import { useHttp } from "@/hooks/use-parts";
import { requestCode } from "@/services/account";

export function EmailForm({ onSent }: { onSent: (email: string) => void }): ReactNode {
  const http = useHttp();
  const email = useCheckedText(emailSchema, useState(""));
  const sending = useMutation({
    mutationFn: (address: string) => requestCode(http, address),
    onSuccess: (_, address) => onSent(address),
  });

  function submit(): void {
    const address = email.check();
    if (address && !sending.isPending) sending.mutate(address);
  }

  return (
    <>
      <Text color="muted">{WELCOME.emailHint}</Text>
      <Field
        label={WELCOME.emailLabel}
        {...email.field}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <FailureBanner error={sending.error} actions={[{ label: COMMON.retry, onPress: submit }]} />
      <Button label={WELCOME.sendCode} busy={sending.isPending} onPress={submit} />
    </>
  );
}
