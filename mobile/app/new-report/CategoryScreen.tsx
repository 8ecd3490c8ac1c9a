import { nameKey, type NewSuggestion } from "@townmend/core";
import { useState, type ReactNode } from "react";
import { useGo } from "@/app/navigation/routes";
import { CategoryGrid } from "@/components/new-report/CategoryGrid";
import { SuggestionSheet } from "@/components/new-report/SuggestionSheet";
import { Button } from "@/components/ui/Button";
import { Pending } from "@/components/ui/Pending";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { StateMessage } from "@/components/ui/StateMessage";
import { CATEGORY } from "@/constants/wording/new-report";
import { useNewReport } from "@/hooks/use-new-report";
import type { Draft } from "@/storage/draft";

export function CategoryScreen({ draft }: { draft: Draft }): ReactNode {
  const go = useGo();
  const { change, categories, place } = useNewReport();
  const [search, setSearch] = useState("");
  const [suggesting, setSuggesting] = useState(false);
  const [typed, setTyped] = useState<NewSuggestion | null>(draft.suggestion);
  const matches = categories.data?.filter(({ name }) => nameKey(name).includes(nameKey(search)));

  function choose(choice: Pick<Draft, "category" | "suggestion">): void {
    change(choice);
    setSuggesting(false);
    go.navigate("Review", undefined, { pop: true });
  }

  return (
    <Screen
      title={CATEGORY.title}
      subtitle={[CATEGORY.step, place.data?.municipality?.name].filter(Boolean).join(" · ")}
      onBack={() => go.goBack()}
      footer={
        <Button
          look="plain"
          icon="add"
          label={CATEGORY.suggest}
          onPress={() => setSuggesting(true)}
        />
      }
    >
      <SearchField label={CATEGORY.search} value={search} onChange={setSearch} />
      {matches ? (
        <CategoryGrid
          categories={matches}
          selectedId={draft.category?.id}
          onPick={(category) => choose({ category, suggestion: null })}
        />
      ) : (
        <Pending query={categories} />
      )}
      {matches?.length === 0 && (
        <StateMessage icon="search-off" title={CATEGORY.noMatch} hint={CATEGORY.noMatchHint} />
      )}
      {suggesting && (
        <SuggestionSheet
          typed={typed ?? { name: search, reason: "" }}
          onType={setTyped}
          onDone={(suggestion) => choose({ category: null, suggestion })}
          onClose={() => setSuggesting(false)}
        />
      )}
    </Screen>
  );
}
