import type { ReactNode } from "react";
import { DiscardButton } from "@/components/report/DiscardButton";
import { OwnReportRow } from "@/components/report/OwnReportRow";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Layout";
import { Section } from "@/components/ui/Section";
import { HOME } from "@/constants/wording/home";
import { useResumeDraft } from "@/hooks/use-draft";
import { useUnsentReports } from "@/hooks/use-outbox";
import type { Draft } from "@/storage/draft";

function Unfinished({ draft }: { draft: Draft }): ReactNode {
  return (
    <Column gap={8}>
      <OwnReportRow report={draft} />
      <Row wrap>
        <DiscardButton id={draft.id} />
        <Button
          grow
          look="tinted"
          label={HOME.continueDraft}
          onPress={useResumeDraft(draft, "push")}
        />
      </Row>
    </Column>
  );
}

export function UnfinishedDrafts(): ReactNode {
  const drafts = useUnsentReports().filter(({ delivery }) => !delivery);
  if (drafts.length === 0) return null;
  return (
    <Section title={HOME.drafts}>
      {drafts.map((draft) => (
        <Unfinished key={draft.id} draft={draft} />
      ))}
    </Section>
  );
}
