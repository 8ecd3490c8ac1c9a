import { UNKNOWN_ADDRESS } from "@townmend/core";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";
import { Pane } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { REVIEW } from "@/constants/wording/new-report";
import { OUTBOX } from "@/constants/wording/outbox";
import { REPORT } from "@/constants/wording/report";
import { useResumeDraft, useUnsentTag } from "@/hooks/use-draft";
import { useDraftPhoto } from "@/hooks/use-draft-photo";
import { useOnline } from "@/hooks/use-online";
import { useOutbox, useUploadProgress } from "@/hooks/use-outbox";
import type { Draft } from "@/storage/draft";
import { formatMoment } from "@/utils/dates";
import { draftTitle } from "@/utils/drafts";
import { DeliveryBanner } from "./DeliveryBanner";
import { DiscardButton } from "./DiscardButton";
import { Note } from "./Note";
import { PlaceCard } from "./PlaceCard";
import { HeadPhoto } from "./ReportPhoto";
import { StorageWarning } from "./StorageWarning";

export function UnsentReport({ draft, onBack }: { draft: Draft; onBack: () => void }): ReactNode {
  const { id, delivery, pin } = draft;
  const { outbox } = useOutbox();
  const edit = useResumeDraft(draft, "replace");
  const sending = useUploadProgress(id) !== undefined;
  const online = useOnline();

  return (
    <Pane
      title={draftTitle(draft)}
      subtitle={REVIEW.taken(formatMoment(draft.capturedAt))}
      onBack={onBack}
      footer={
        <Row wrap>
          <DiscardButton id={id} onDiscarded={onBack} />
          {!delivery || delivery.state === "refused" ? (
            <Button grow icon="edit" label={OUTBOX.edit} onPress={edit} />
          ) : (
            <Button
              grow
              icon="send"
              label={OUTBOX.sendNow}
              busy={sending}
              disabled={!online}
              onPress={() => void outbox.send(id)}
            />
          )}
        </Row>
      }
    >
      {delivery && <DeliveryBanner id={id} delivery={delivery} />}
      <StorageWarning draft={draft} />
      <HeadPhoto
        source={useDraftPhoto(draft)}
        category={draftTitle(draft)}
        status={useUnsentTag(draft)}
      />
      <Note text={draft.note} />
      {pin && (
        <Section title={REPORT.place}>
          <PlaceCard pin={pin} address={draft.address ?? UNKNOWN_ADDRESS} />
        </Section>
      )}
    </Pane>
  );
}
