import type { BulkChange, BulkResult, QueueRow } from "@townmend/core";
import { useState, type ReactNode } from "react";
import { NoteForm } from "@/components/staff/NoteForm";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { InfoRow } from "@/components/ui/MenuRow";
import { Section } from "@/components/ui/Section";
import { SheetContent, SheetModal } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { SIZE } from "@/constants/theme";
import { COMMON } from "@/constants/wording/common";
import { BULK, STAFF } from "@/constants/wording/queue";
import { REPORT } from "@/constants/wording/report";
import { useAction } from "@/hooks/use-action";
import { useBottomClearance } from "@/hooks/use-layout";
import type { Selection } from "@/hooks/use-selection";
import { useColors } from "@/hooks/use-theme";
import { changeStatuses } from "@/services/staff";

interface Outcome extends BulkResult {
  status: BulkChange["status"];
  rows: QueueRow[];
}

function OutcomeSummary({
  outcome: { status, rows, changed, refused },
  onClose,
}: {
  outcome: Outcome;
  onClose: () => void;
}): ReactNode {
  const referenceOf = (id: string): string =>
    REPORT.reference(rows.find((row) => row.id === id)?.reference ?? "");
  return (
    <SheetContent
      title={BULK.done(changed.length, status)}
      onClose={onClose}
      footer={<Button label={COMMON.done} onPress={onClose} />}
    >
      {refused.length > 0 && (
        <Section title={BULK.refused}>
          <RowGroup>
            {refused.map(({ id, message }) => (
              <InfoRow
                key={id}
                icon="block"
                color="danger"
                title={referenceOf(id)}
                detail={message}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {changed.length > 0 && (
        <Section title={BULK.changed}>
          <Text color="muted">{changed.map(referenceOf).join(", ")}</Text>
        </Section>
      )}
    </SheetContent>
  );
}

export function BulkActions({
  selection,
  onDone,
}: {
  selection: Selection;
  onDone: () => void;
}): ReactNode {
  const { rows } = selection;
  const [resolving, setResolving] = useState(false);
  const text = useState("");
  const changing = useAction(async (http, change: Omit<BulkChange, "ids">): Promise<Outcome> => {
    const result = await changeStatuses(http, { ...change, ids: rows.map(({ id }) => id) });
    return { ...result, rows, status: change.status };
  });
  const frame = {
    paddingHorizontal: SIZE.pagePadding,
    paddingBottom: useBottomClearance() + 10,
    borderTopWidth: 1,
    borderColor: useColors().line,
  };

  const closeSheet = changing.data ? onDone : () => setResolving(false);

  return (
    <Column role="toolbar" aria-label={BULK.select} gap={0} style={frame}>
      <Row spread>
        <Text role="status" variant="strong">
          {BULK.selected(rows.length)}
        </Text>
        <Button look="plain" label={BULK.selectAll} onPress={selection.selectAll} />
      </Row>
      {!resolving && <FailureBanner error={changing.error} />}
      <Row wrap>
        <Button
          grow
          label={STAFF.moves.acknowledged}
          disabled={rows.length === 0}
          busy={changing.isPending}
          onPress={() => changing.mutate({ status: "acknowledged" })}
        />
        <Button
          grow
          color="resolved"
          label={STAFF.moves.resolved}
          disabled={rows.length === 0}
          onPress={() => setResolving(true)}
        />
      </Row>
      {(resolving || changing.data) && (
        <SheetModal title={BULK.selected(rows.length)} onClose={closeSheet}>
          {changing.data ? (
            <OutcomeSummary outcome={changing.data} onClose={closeSheet} />
          ) : (
            <NoteForm
              words={{ ...STAFF.closing.resolved, title: BULK.resolveTitle(rows.length) }}
              color="resolved"
              text={text}
              progress={changing}
              onConfirm={(note) => changing.mutate({ status: "resolved", note })}
              onClose={closeSheet}
            />
          )}
        </SheetModal>
      )}
    </Column>
  );
}
