import { PLACE, reportNoteSchema } from "@townmend/core";
import { useState } from "react";
import { useGo } from "@/app/navigation/routes";
import { REVIEW } from "@/constants/wording/new-report";
import { OUTBOX } from "@/constants/wording/outbox";
import type { Draft } from "@/storage/draft";
import { useNewReport } from "./use-new-report";
import { useOutbox } from "./use-outbox";

interface Submission {
  categoryGone: boolean;
  noteError: string | undefined;
  /** Why the last tap on Submit sent nothing. It goes away when the draft changes. */
  problem: string | undefined;
  askingAboutPin: boolean;
  sending: boolean;
  submit: () => void;
  answerAboutPin: (sendAnyway: boolean) => void;
}

export function useSubmission(draft: Draft): Submission {
  const go = useGo();
  const { drafts, outbox } = useOutbox();
  const { place, categories, categoriesCertain } = useNewReport();
  const [stage, setStage] = useState<"editing" | "asking" | "sending">("editing");
  const [problem, setProblem] = useState<{ text: string; of: Draft | undefined }>();

  const { id, pin, category, suggestion } = draft;
  const categoryGone =
    categoriesCertain &&
    category !== null &&
    !categories.data?.some((offered) => offered.id === category.id);
  const noteError = reportNoteSchema.safeParse(draft.note).error?.issues[0]?.message;

  function whatIsMissing(): string | undefined {
    if (!pin) return OUTBOX.pinMissing;
    if (categoryGone || (!category && !suggestion)) return REVIEW.pickCategory;
    return noteError;
  }

  async function send(): Promise<void> {
    setStage("sending");
    await drafts.change(id, { address: place.data?.address ?? null, photoKey: null });
    await outbox.send(id);
    // Someone who left meanwhile finds the outcome in their list.
    if (!go.isFocused()) return;

    const delivery = drafts.find(id)?.delivery;
    if (delivery?.state !== "refused") return go.replace("ReportDetail", { id });
    await drafts.change(id, { delivery: null });
    void categories.refetch();
    setProblem({ text: delivery.reason, of: drafts.find(id) });
    setStage("editing");
  }

  return {
    categoryGone,
    noteError,
    problem: problem?.of === draft ? problem.text : undefined,
    askingAboutPin: stage === "asking",
    sending: stage === "sending",
    submit() {
      const text = whatIsMissing();
      if (text) setProblem({ text, of: draft });
      else if (pin && pin.accuracyM > PLACE.poorAccuracyM) setStage("asking");
      else void send();
    },
    answerAboutPin: (sendAnyway) => (sendAnyway ? void send() : setStage("editing")),
  };
}
