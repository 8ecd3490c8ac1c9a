import {
  isOpen,
  nameKey,
  OTHER_CATEGORY_ID,
  type NewCategory,
  type Page,
  type PageQuery,
  type Suggestion,
  type SuggestionDecision,
  type SuggestionGroup,
} from "@townmend/core";
import { pageInMemory } from "../paging";
import { Refusal } from "../refusal";
import type { Records, Store } from "../store";
import { addCategory, findByName } from "./service";

const REASONS_SHOWN = 5;

export async function listSuggestionGroups(
  { categories }: Records,
  municipalityId: string,
  query: PageQuery,
): Promise<Page<SuggestionGroup>> {
  const groups = new Map<string, SuggestionGroup>();
  for (const suggestion of await categories.suggestions(municipalityId, { state: "pending" })) {
    const key = nameKey(suggestion.name);
    const group = groups.get(key) ?? { ...suggestion, count: 0, reasons: [] };
    const reasons = [...new Set([...group.reasons, suggestion.reason])].filter(Boolean);
    groups.set(key, { ...group, count: group.count + 1, reasons: reasons.slice(0, REASONS_SHOWN) });
  }
  return pageInMemory([...groups.values()], ({ createdAt, id }) => createdAt + id, query);
}

/** The id of an active category with this name: one that exists, one brought back, or a new one. */
async function offerCategory(
  records: Records,
  municipalityId: string,
  wanted: NewCategory,
): Promise<string> {
  const existing = findByName(await records.categories.list(municipalityId), wanted.name);
  if (!existing) return (await addCategory(records, municipalityId, wanted)).id;
  if (!existing.active && existing.municipalityId) {
    await records.categories.update(existing.id, {
      name: existing.name,
      icon: existing.icon,
      active: true,
    });
  }
  return existing.id;
}

/** Decides a suggestion and the rest of its group. Accepting moves their open reports from "Other". */
export function decideSuggestion(
  store: Store,
  municipalityId: string,
  id: string,
  { state, icon = "category" }: SuggestionDecision,
): Promise<Suggestion> {
  return store.transaction(async (records) => {
    const { categories, reports } = records;
    await categories.lock(municipalityId);
    const [chosen] = await categories.suggestions(municipalityId, { id });
    if (!chosen) throw new Refusal("not_found", "There is no such suggestion.");
    if (chosen.state !== "pending") {
      throw new Refusal("conflict", `This suggestion was already ${chosen.state}.`);
    }

    const categoryId =
      state === "accepted" &&
      (await offerCategory(records, municipalityId, { name: chosen.name, icon }));

    for (const suggestion of await categories.suggestions(municipalityId, { state: "pending" })) {
      if (nameKey(suggestion.name) !== nameKey(chosen.name)) continue;
      const report = await reports.lock(suggestion.reportId);
      if (report?.municipalityId !== municipalityId) continue;
      await categories.setSuggestionState(suggestion.id, state);
      if (categoryId && isOpen(report.status) && report.categoryId === OTHER_CATEGORY_ID) {
        await reports.update(report.id, { categoryId });
      }
    }
    return { ...chosen, state };
  });
}
