import { OTHER_CATEGORY_ID, TEXT_LIMITS } from "@townmend/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useGo } from "@/app/navigation/routes";
import { PinPicker } from "@/components/new-report/PinPicker";
import { SimilarReports } from "@/components/new-report/SimilarReports";
import { StorageWarning } from "@/components/report/StorageWarning";
import { Banner } from "@/components/ui/Banner";
import { Button, IconButton } from "@/components/ui/Button";
import { Card, RowGroup } from "@/components/ui/Card";
import { Confirmation } from "@/components/ui/Confirmation";
import { Field } from "@/components/ui/Field";
import { Column, Row } from "@/components/ui/Layout";
import { InfoRow, SwitchRow } from "@/components/ui/MenuRow";
import { Photo } from "@/components/ui/Photo";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { PIN, REVIEW } from "@/constants/wording/new-report";
import { OUTBOX } from "@/constants/wording/outbox";
import { REPORT } from "@/constants/wording/report";
import { useDraftPhoto } from "@/hooks/use-draft-photo";
import { useNewReport } from "@/hooks/use-new-report";
import { useUploadProgress } from "@/hooks/use-outbox";
import { useSubmission } from "@/hooks/use-submission";
import type { Draft } from "@/storage/draft";
import { formatMoment } from "@/utils/dates";
import { draftTitle } from "@/utils/drafts";

function Summary({ draft }: { draft: Draft }): ReactNode {
  const go = useGo();
  return (
    <Card style={styles.summary}>
      <Row gap={12}>
        <Touchable label={REVIEW.changePhoto} onPress={() => go.popTo("Enhance")}>
          <Photo source={useDraftPhoto(draft)} alt="" style={styles.photo} />
        </Touchable>
        <Column fill gap={2}>
          <Text variant="heading">{draftTitle(draft)}</Text>
          <Text variant="small" color="muted">
            {REVIEW.taken(formatMoment(draft.capturedAt))}
          </Text>
        </Column>
        <IconButton
          icon="edit"
          color="link"
          label={REVIEW.changeCategory}
          onPress={() => go.navigate("Category", undefined, { pop: true })}
        />
      </Row>
    </Card>
  );
}

export function ReviewScreen({ draft }: { draft: Draft }): ReactNode {
  const go = useGo();
  const { change } = useNewReport();
  const submission = useSubmission(draft);
  const progress = useUploadProgress(draft.id);
  const { pin } = draft;

  return (
    <Screen
      title={REVIEW.title}
      subtitle={REVIEW.step}
      onBack={() => (submission.sending ? go.popTo("Tabs") : go.goBack())}
      footer={
        <>
          {submission.problem !== undefined && (
            <Banner tone="error" title={submission.problem} text={REVIEW.draftKept} />
          )}
          {progress !== undefined && <ProgressBar label={OUTBOX.uploading} fraction={progress} />}
          <Button
            icon="send"
            label={progress === undefined ? REVIEW.submit : OUTBOX.sending(progress)}
            busy={submission.sending}
            onPress={submission.submit}
          />
        </>
      }
    >
      <StorageWarning draft={draft} />
      <Summary draft={draft} />
      {submission.categoryGone && <Banner tone="warning" text={REVIEW.pickAgain} />}
      <PinPicker pin={pin} />
      {pin && (
        <SimilarReports
          lat={pin.lat}
          lng={pin.lng}
          categoryId={draft.category?.id ?? OTHER_CATEGORY_ID}
        />
      )}
      <Field
        multiline
        label={REVIEW.note}
        placeholder={REVIEW.notePlaceholder}
        limit={TEXT_LIMITS.reportNote}
        value={draft.note}
        error={submission.noteError}
        onChangeText={(note) => change({ note })}
      />
      <Section title={REVIEW.whoSees}>
        <RowGroup>
          <SwitchRow
            icon="public"
            title={REPORT.onPortal}
            detail={REPORT.publicSees}
            value={draft.isPublic}
            onChange={(isPublic) => change({ isPublic })}
          />
          <InfoRow icon="account-balance" title={REVIEW.staffSeeTitle} detail={REVIEW.staffSee} />
        </RowGroup>
      </Section>
      {submission.askingAboutPin && (
        <Confirmation
          harmless
          words={PIN.sendRough}
          onConfirm={() => submission.answerAboutPin(true)}
          onCancel={() => submission.answerAboutPin(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 10, paddingRight: 4 },
  photo: { width: 84, height: 84, borderRadius: 12 },
});
