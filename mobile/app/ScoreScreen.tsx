import { useInfiniteQuery } from "@tanstack/react-query";
import { pointsDue, SCORE_REASONS, SCORE_RULES, type ScoreReason } from "@townmend/core";
import type { ReactNode } from "react";
import { ScoreSummary } from "@/components/score/ScoreSummary";
import { BrandCard, RowGroup } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { InfoRow } from "@/components/ui/MenuRow";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StateMessage } from "@/components/ui/StateMessage";
import { Text } from "@/components/ui/Text";
import { SCORE } from "@/constants/wording/score";
import { useHttp } from "@/hooks/use-parts";
import { useUser } from "@/hooks/use-user";
import { fetchLedger } from "@/services/account";
import { PAGED } from "@/services/query-client";
import { formatDay } from "@/utils/dates";
import { useGo } from "./navigation/routes";

const ICONS: Record<ScoreReason, IconName> = {
  submitted: "send",
  acknowledged: "visibility",
  resolved: "task-alt",
  false: "block",
  deleted: "delete-outline",
};

function PointsRow({
  reason,
  points,
  detail,
}: {
  reason: ScoreReason;
  points: number;
  detail?: string;
}): ReactNode {
  return (
    <InfoRow icon={ICONS[reason]} title={SCORE.reasons[reason]} detail={detail}>
      <Text variant="strong" color={points > 0 ? "resolved" : "danger"}>
        {SCORE.signed(points)}
      </Text>
    </InfoRow>
  );
}

function Rules(): ReactNode {
  return (
    <Section title={SCORE.rules}>
      <RowGroup>
        {SCORE_REASONS.map((reason) => {
          const { points, reversesEarned } = SCORE_RULES[reason];
          // A rule that only takes points back is shown with what a new report has earned.
          return (
            <PointsRow
              key={reason}
              reason={reason}
              points={points || pointsDue(reason, SCORE_RULES.submitted.points)}
              detail={reversesEarned && points ? SCORE.reverses : undefined}
            />
          );
        })}
      </RowGroup>
      <Text variant="small" color="muted">
        {SCORE.rulesNote}
      </Text>
    </Section>
  );
}

export function ScoreScreen(): ReactNode {
  const go = useGo();
  const http = useHttp();
  const score = useUser().data?.score;
  const ledger = useInfiniteQuery({
    queryKey: ["me", "ledger", score],
    queryFn: ({ pageParam }) => fetchLedger(http, pageParam),
    ...PAGED,
  });

  return (
    <Screen title={SCORE.title} onBack={() => go.goBack()} scrolls={false}>
      <PagedList
        query={ledger}
        items={ledger.data?.pages.flatMap(({ items }) => items) ?? []}
        renderItem={({ reason, points, categoryName, at }) => (
          <RowGroup>
            <PointsRow
              reason={reason}
              points={points}
              detail={[categoryName, formatDay(at)].filter(Boolean).join(" · ")}
            />
          </RowGroup>
        )}
        header={
          <Column gap={18}>
            {score !== undefined && (
              <BrandCard>
                <Row>
                  <ScoreSummary score={score} />
                </Row>
              </BrandCard>
            )}
            <Rules />
            <Section title={SCORE.ledger} />
          </Column>
        }
        empty={
          <StateMessage
            icon="emoji-events"
            title={SCORE.emptyLedger}
            hint={SCORE.emptyLedgerHint}
          />
        }
      />
    </Screen>
  );
}
