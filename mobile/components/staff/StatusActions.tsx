import { canMove, isOpen, pointsDue, SCORE_RULES, type Report } from "@townmend/core";
import { useState, type ReactNode } from "react";
import { Note } from "@/components/report/Note";
import { Banner, FailureBanner } from "@/components/ui/Banner";
import { Button, IconButton } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";
import { SheetContent, SheetModal } from "@/components/ui/Sheet";
import type { Action } from "@/components/ui/Touchable";
import { STAFF } from "@/constants/wording/queue";
import { REPORT } from "@/constants/wording/report";
import { useReportAction } from "@/hooks/use-report";
import { useShortcuts } from "@/hooks/use-shortcuts";
import { changeStatus } from "@/services/staff";
import { useTypedText } from "@/stores/typed-text";
import { NoteForm } from "./NoteForm";

type Closing = keyof typeof STAFF.closing;

function ClosingSheet({
  report,
  status,
  onClose,
}: {
  report: Report;
  status: Closing;
  onClose: () => void;
}): ReactNode {
  const moving = useReportAction(report.id, changeStatus);
  const [typed, setTyped] = useTypedText(status, report.id);
  const [reply, setReply] = useTypedText("reply", report.id);
  const earned = report.statusEvents.reduce((sum, { to }) => sum + SCORE_RULES[to].points, 0);

  function keepAsMessage(): void {
    setReply(`${reply} ${typed}`.trim());
    onClose();
  }

  const hasConflict = !isOpen(report.status) && (moving.isIdle || moving.isError);
  return (
    <SheetModal title={STAFF.closing[status].title} onClose={onClose}>
      {hasConflict ? (
        <SheetContent
          title={REPORT.events[report.status]}
          onClose={onClose}
          footer={typed !== "" && <Button label={STAFF.asMessage} onPress={keepAsMessage} />}
        >
          <Banner tone="warning" text={STAFF.overtaken} />
          <Note text={typed} />
        </SheetContent>
      ) : (
        <NoteForm
          words={STAFF.closing[status]}
          color={status}
          text={[typed, setTyped]}
          progress={moving}
          onConfirm={(note) => moving.mutate({ status, note }, { onSuccess: onClose })}
          onClose={onClose}
        >
          {status === "false" && (
            <Banner tone="warning" text={STAFF.falseCost(-pointsDue("false", earned))} />
          )}
        </NoteForm>
      )}
    </SheetModal>
  );
}

/** The moves that the report's status allows now, and the way on to the next report. */
export function StatusActions({ report, onward }: { report: Report; onward: Action }): ReactNode {
  const [closing, setClosing] = useState<Closing>();
  const { mutate, isPending, error } = useReportAction(report.id, changeStatus);

  const acknowledge =
    canMove(report.status, "acknowledged") && (() => mutate({ status: "acknowledged" }));
  const resolve = canMove(report.status, "resolved") && (() => setClosing("resolved"));
  const markFalse = canMove(report.status, "false") && (() => setClosing("false"));
  useShortcuts({ a: !isPending && acknowledge, r: resolve, f: markFalse });

  return (
    <>
      <FailureBanner error={error} />
      <Row wrap>
        {markFalse && (
          <Button grow look="tinted" color="false" label={STAFF.moves.false} onPress={markFalse} />
        )}
        {acknowledge && (
          <Button grow label={STAFF.moves.acknowledged} busy={isPending} onPress={acknowledge} />
        )}
        {resolve && (
          <Button
            grow
            color="resolved"
            icon="task-alt"
            label={STAFF.moves.resolved}
            onPress={resolve}
          />
        )}
        {isOpen(report.status) ? (
          <IconButton look="tinted" icon="arrow-forward" {...onward} />
        ) : (
          <Button grow icon="arrow-forward" {...onward} />
        )}
      </Row>
      {closing && (
        <ClosingSheet report={report} status={closing} onClose={() => setClosing(undefined)} />
      )}
    </>
  );
}
