import { useMutation } from "@tanstack/react-query";
import { credentialsSchema } from "@townmend/core";
import { useState, type ReactNode } from "react";
import { Banner, FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { WELCOME } from "@/constants/wording/welcome";
import { useCheckedText } from "@/hooks/use-checked-text";
import { useHttp } from "@/hooks/use-parts";
import { createSession, requestCode } from "@/services/account";
import { beginSession } from "@/stores/session";

interface Props {
  email: string;
  onOtherAddress: () => void;
}

export function CodeForm({ email, onOtherAddress }: Props): ReactNode {
  const http = useHttp();
  const typed = useCheckedText(credentialsSchema.shape.code, useState(""));
  const signingIn = useMutation({
    mutationFn: (code: string) => createSession(http, { email, code }),
    onSuccess: beginSession,
  });
  const resending = useMutation({
    mutationFn: () => requestCode(http, email),
    onMutate: signingIn.reset,
  });

  function submit(): void {
    const code = typed.check();
    resending.reset();
    if (code && !signingIn.isPending) signingIn.mutate(code);
  }

  return (
    <>
      <Text color="muted">{WELCOME.codeHint(email)}</Text>
      <Field
        label={WELCOME.codeLabel}
        {...typed.field}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={32}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FailureBanner error={signingIn.error ?? resending.error} />
      {resending.isSuccess && <Banner tone="success" text={WELCOME.resent} />}
      <Button label={WELCOME.signIn} busy={signingIn.isPending} onPress={submit} />
      <Row wrap spread gap={0}>
        <Button
          look="plain"
          label={WELCOME.resend}
          busy={resending.isPending}
          onPress={resending.mutate}
        />
        <Button look="plain" label={WELCOME.otherAddress} onPress={onOtherAddress} />
      </Row>
    </>
  );
}
