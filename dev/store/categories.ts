import type { CategoryStore } from "@townmend/server/categories/store";
import { find, select, update } from "./rows";
import type { MemoryTables } from "./tables";

export function memoryCategories({
  categories,
  suggestions,
  reports,
}: MemoryTables): CategoryStore {
  return {
    list: async (id) =>
      select(categories, {}).filter(({ municipalityId }) => (municipalityId ?? id) === id),
    find: async (id) => find(categories, { id }),
    // Transactions run one at a time here, so there is nobody to hold off.
    lock: async () => {},
    add: async (category) => void categories.push({ ...category }),
    update: async (id, changes) => update(categories, { id }, changes),
    addSuggestion: async (suggestion) => void suggestions.push(suggestion),
    suggestions: async (municipalityId, match) =>
      select(suggestions, match).filter(({ reportId }) =>
        find(reports, { id: reportId, municipalityId }),
      ),
    setSuggestionState: async (id, state) => update(suggestions, { id }, { state }),
  };
}
