import type { Suggestion } from "@townmend/core";
import type { ReactNode } from "react";
import { RowGroup } from "@/components/ui/Card";
import { InfoRow } from "@/components/ui/MenuRow";
import { REPORT } from "@/constants/wording/report";

export function SuggestionCard({ suggestion }: { suggestion: Suggestion | null }): ReactNode {
  if (!suggestion) return null;
  const { name, reason, state } = suggestion;
  return (
    <RowGroup>
      <InfoRow
        icon="tips-and-updates"
        title={REPORT.suggestion(name)}
        detail={[reason, REPORT.suggestionStates[state]].filter(Boolean).join("\n")}
      />
    </RowGroup>
  );
}
