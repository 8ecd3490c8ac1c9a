import { useInfiniteQuery } from "@tanstack/react-query";
import type { SuggestionDecision } from "@townmend/core";
import type { ReactNode } from "react";
import { Note } from "@/components/report/Note";
import { Banner, FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { StateMessage } from "@/components/ui/StateMessage";
import { Text } from "@/components/ui/Text";
import { SUGGESTIONS } from "@/constants/wording/categories";
import { useAction } from "@/hooks/use-action";
import { useHttp } from "@/hooks/use-parts";
import { decideSuggestion, fetchSuggestions } from "@/services/categories";
import { PAGED } from "@/services/query-client";
import { formatDay } from "@/utils/dates";
import { useGo } from "./navigation/routes";

export function SuggestionsScreen(): ReactNode {
  const go = useGo();
  const http = useHttp();
  const groups = useInfiniteQuery({
    queryKey: ["categories", "suggested"],
    queryFn: ({ pageParam }) => fetchSuggestions(http, pageParam),
    ...PAGED,
  });
  const {
    mutate,
    isPending,
    error,
    data: decided,
  } = useAction((client, { id, state }: SuggestionDecision & { id: string }) =>
    decideSuggestion(client, id, { state }),
  );
  const outcome =
    decided &&
    (decided.state === "accepted" ? SUGGESTIONS.accepted : SUGGESTIONS.rejected)(decided.name);

  return (
    <Screen
      title={SUGGESTIONS.title}
      subtitle={SUGGESTIONS.hint}
      onBack={() => go.goBack()}
      scrolls={false}
    >
      <PagedList
        query={groups}
        items={groups.data?.pages.flatMap(({ items }) => items) ?? []}
        header={
          outcome ? <Banner tone="success" text={outcome} /> : <FailureBanner error={error} />
        }
        empty={
          <StateMessage
            icon="tips-and-updates"
            title={SUGGESTIONS.empty}
            hint={SUGGESTIONS.emptyHint}
          />
        }
        renderItem={({ id, reportId, name, count, reasons, createdAt }) => (
          <Card role="group" aria-label={name}>
            <Column gap={0}>
              <Row spread>
                <Text variant="heading">{name}</Text>
                <Button
                  look="plain"
                  label={SUGGESTIONS.seeReport}
                  onPress={() => go.navigate("ReportDetail", { id: reportId })}
                />
              </Row>
              <Text variant="small" color="muted">
                {SUGGESTIONS.times(count, formatDay(createdAt))}
              </Text>
            </Column>
            {reasons.map((reason) => (
              <Note key={reason} text={reason} />
            ))}
            <Row wrap>
              <Button
                grow
                look="tinted"
                color="muted"
                label={SUGGESTIONS.reject}
                disabled={isPending}
                onPress={() => mutate({ id, state: "rejected" })}
              />
              <Button
                grow
                label={SUGGESTIONS.accept}
                disabled={isPending}
                onPress={() => mutate({ id, state: "accepted" })}
              />
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}
