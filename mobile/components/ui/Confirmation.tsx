import type { ReactNode } from "react";
import { COMMON } from "@/constants/wording/common";
import { FailureBanner } from "./Banner";
import { Button } from "./Button";
import { Row } from "./Layout";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface Props {
  words: { title: string; text: string; confirm: string; cancel?: string };
  onConfirm: () => void;
  onCancel: () => void;
  /** The call that confirming makes, if it makes one. */
  progress?: { isPending: boolean; error: unknown };
  harmless?: boolean;
}

export function Confirmation({ words, onConfirm, onCancel, progress, harmless }: Props): ReactNode {
  return (
    <Sheet
      title={words.title}
      onClose={onCancel}
      footer={
        <Row wrap>
          <Button
            grow
            look="tinted"
            color="muted"
            label={words.cancel ?? COMMON.cancel}
            onPress={onCancel}
          />
          <Button
            grow
            color={harmless ? "brand" : "danger"}
            label={words.confirm}
            busy={progress?.isPending}
            onPress={onConfirm}
          />
        </Row>
      }
    >
      <Text>{words.text}</Text>
      <FailureBanner error={progress?.error} />
    </Sheet>
  );
}
