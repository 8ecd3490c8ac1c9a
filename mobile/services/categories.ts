import {
  PAGE_SIZE,
  type Category,
  type CategoryChanges,
  type NewCategory,
  type Page,
  type Suggestion,
  type SuggestionDecision,
  type SuggestionGroup,
} from "@townmend/core";
import type { Http } from "./http";

const WHOLE_LIST = { limit: PAGE_SIZE.max };

export async function fetchOfferedCategories(
  http: Http,
  municipalityId: string | undefined,
): Promise<Category[]> {
  return (
    await http<Page<Category>>("GET", "/categories", { params: { municipalityId, ...WHOLE_LIST } })
  ).items;
}

export async function fetchStaffCategories(http: Http): Promise<Category[]> {
  return (await http<Page<Category>>("GET", "/staff/categories", { params: WHOLE_LIST })).items;
}

export function addCategory(http: Http, data: NewCategory): Promise<Category> {
  return http("POST", "/staff/categories", { data });
}

export function changeCategory(http: Http, id: string, data: CategoryChanges): Promise<Category> {
  return http("PATCH", `/staff/categories/${id}`, { data });
}

export function fetchSuggestions(
  http: Http,
  cursor: string | undefined,
): Promise<Page<SuggestionGroup>> {
  return http("GET", "/staff/suggestions", { params: { cursor } });
}

export function decideSuggestion(
  http: Http,
  id: string,
  data: SuggestionDecision,
): Promise<Suggestion> {
  return http("POST", `/staff/suggestions/${id}`, { data });
}
