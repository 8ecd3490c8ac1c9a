import { randomUUID } from "node:crypto";
import {
  MAX_OWN_CATEGORIES,
  nameKey,
  OTHER_CATEGORY_ID,
  type Category,
  type CategoryChanges,
  type NewCategory,
  type Page,
  type PageQuery,
} from "@townmend/core";
import { pageInMemory } from "../paging";
import { Refusal } from "../refusal";
import type { Records, Store } from "../store";

/** By name, with "Other" last. */
function sortKey({ id, name }: Category): string {
  return `${Number(id === OTHER_CATEGORY_ID)} ${nameKey(name).normalize("NFD").slice(0, 60)} ${id}`;
}

export async function listActiveCategories(
  { categories }: Records,
  municipalityId: string | null,
  query: PageQuery,
): Promise<Page<Category>> {
  const all = await categories.list(municipalityId);
  return pageInMemory(
    all.filter(({ active }) => active),
    sortKey,
    query,
  );
}

export async function listAllCategories(
  { categories }: Records,
  municipalityId: string,
  query: PageQuery,
): Promise<Page<Category>> {
  return pageInMemory(await categories.list(municipalityId), sortKey, query);
}

export async function requireOfferedCategory(
  { categories }: Records,
  id: string,
  municipalityId: string,
): Promise<void> {
  const category = await categories.find(id);
  if (!category?.active || (category.municipalityId ?? municipalityId) !== municipalityId) {
    throw new Refusal("category_unavailable", "That category is not available here. Pick another.");
  }
}

export function findByName(categories: Category[], name: string): Category | undefined {
  return categories.find((category) => nameKey(category.name) === nameKey(name));
}

function requireFreeName(others: Category[], name: string): void {
  const taken = findByName(others, name);
  if (taken) throw new Refusal("conflict", `There is already a category named “${taken.name}”.`);
}

/** The municipality's categories, which nobody else can change until the transaction ends. */
async function lockCategories(
  { categories }: Records,
  municipalityId: string,
): Promise<Category[]> {
  await categories.lock(municipalityId);
  return categories.list(municipalityId);
}

export async function addCategory(
  records: Records,
  municipalityId: string,
  input: NewCategory,
): Promise<Category> {
  const existing = await lockCategories(records, municipalityId);
  requireFreeName(existing, input.name);
  if (existing.filter((category) => category.municipalityId).length >= MAX_OWN_CATEGORIES) {
    throw new Refusal(
      "conflict",
      `A municipality can have ${MAX_OWN_CATEGORIES} categories of its own. Rename one instead.`,
    );
  }
  const category = { ...input, id: randomUUID(), municipalityId, active: true };
  await records.categories.add(category);
  return category;
}

export function changeCategory(
  store: Store,
  municipalityId: string,
  id: string,
  changes: CategoryChanges,
): Promise<Category> {
  return store.transaction(async (records) => {
    const existing = await lockCategories(records, municipalityId);
    const category = existing.find((candidate) => candidate.id === id);
    if (!category) throw new Refusal("not_found", "There is no such category.");
    if (!category.municipalityId) {
      throw new Refusal("forbidden", "Categories shared by all municipalities cannot be changed.");
    }
    const { name, icon, active } = { ...category, ...changes };
    requireFreeName(
      existing.filter((other) => other !== category),
      name,
    );
    await records.categories.update(id, { name, icon, active });
    return { ...category, ...changes };
  });
}
