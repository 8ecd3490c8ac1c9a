import { newMessageSchema, TEXT_LIMITS, type NewMessage } from "@townmend/core";
import type { ReactNode } from "react";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { REPORT } from "@/constants/wording/report";
import { useAction } from "@/hooks/use-action";
import { useCheckedText } from "@/hooks/use-checked-text";
import { postMessage } from "@/services/reports";
import { useTypedText } from "@/stores/typed-text";

export function ReplyBox({
  reportId,
  recipient,
}: {
  reportId: string;
  recipient: string;
}): ReactNode {
  const [text, setText, id] = useTypedText("reply", reportId);
  const reply = useCheckedText(newMessageSchema.shape.body, [text, setText]);
  const sending = useAction(
    (http, message: NewMessage) => postMessage(http, reportId, message),
    reply.clear,
  );

  function send(): void {
    const body = reply.check();
    if (body) sending.mutate({ id, body });
  }

  return (
    <>
      <Field
        multiline
        label={REPORT.writeTo(recipient)}
        limit={TEXT_LIMITS.message}
        readOnly={sending.isPending}
        {...reply.field}
      />
      <FailureBanner error={sending.error} />
      <Button
        look="tinted"
        icon="send"
        label={REPORT.send}
        busy={sending.isPending}
        onPress={send}
      />
    </>
  );
}
