import type { Category, CategoryChanges, Suggestion } from "@townmend/core";
import { sql } from "kysely";
import type { Database } from "../database/connect";
import type { SuggestionRow } from "../database/tables";

export interface CategoryStore {
  /** The global ones and the municipality's own, active or not. */
  list(municipalityId: string | null): Promise<Category[]>;
  find(id: string): Promise<Category | undefined>;
  /** Holds off other changes to the municipality's categories until the transaction ends. */
  lock(municipalityId: string): Promise<void>;
  add(category: Category): Promise<void>;
  update(id: string, changes: Required<CategoryChanges>): Promise<void>;
  addSuggestion(suggestion: SuggestionRow): Promise<void>;
  /** A suggestion belongs to whichever municipality holds its report. Oldest first. */
  suggestions(
    municipalityId: string,
    match: { id: string } | { state: "pending" },
  ): Promise<Suggestion[]>;
  setSuggestionState(id: string, state: Suggestion["state"]): Promise<void>;
}

const CATEGORY_COLUMNS = ["id", "municipalityId", "name", "icon", "active"] as const;

export function sqlCategoryStore(db: Database): CategoryStore {
  return {
    list: (municipalityId) =>
      db
        .selectFrom("categories")
        .select(CATEGORY_COLUMNS)
        .where((eb) => eb("municipalityId", "is", null).or("municipalityId", "=", municipalityId))
        .execute(),

    find: (id) =>
      db.selectFrom("categories").select(CATEGORY_COLUMNS).where("id", "=", id).executeTakeFirst(),

    async lock(municipalityId) {
      await sql`SELECT FROM municipalities WHERE id = ${municipalityId} FOR NO KEY UPDATE`.execute(
        db,
      );
    },

    async add(category) {
      await db.insertInto("categories").values(category).execute();
    },

    async update(id, changes) {
      await db.updateTable("categories").set(changes).where("id", "=", id).execute();
    },

    async addSuggestion(suggestion) {
      const municipalityId = db
        .selectFrom("reports")
        .select("municipalityId")
        .where("id", "=", suggestion.reportId);
      await db
        .insertInto("categorySuggestions")
        .values({ ...suggestion, municipalityId })
        .execute();
    },

    suggestions: (municipalityId, match) =>
      db
        .selectFrom("categorySuggestions")
        .selectAll()
        .where("municipalityId", "=", municipalityId)
        .where("id" in match ? sql<boolean>`id = ${match.id}` : sql<boolean>`state = 'pending'`)
        .orderBy("createdAt")
        .orderBy("id")
        .execute(),

    async setSuggestionState(id, state) {
      await db.updateTable("categorySuggestions").set({ state }).where("id", "=", id).execute();
    },
  };
}
