import {
  categoriesQuerySchema,
  categoryChangesSchema,
  categorySchema,
  idParamsSchema,
  newCategorySchema,
  pageQuerySchema,
  pageSchema,
  suggestionDecisionSchema,
  suggestionGroupSchema,
  suggestionSchema,
} from "@townmend/core";
import { staffOf } from "../http/access";
import type { Api } from "../http/api";
import type { Parts } from "../parts";
import { addCategory, changeCategory, listActiveCategories, listAllCategories } from "./service";
import { decideSuggestion, listSuggestionGroups } from "./suggestions";

export function categoryRoutes(api: Api, { store }: Parts): void {
  api.get(
    "/categories",
    {
      config: { access: "anyone" },
      schema: {
        summary: "Active categories: the global ones and a municipality's own",
        querystring: categoriesQuerySchema,
        response: { 200: pageSchema(categorySchema) },
      },
    },
    ({ query }) => listActiveCategories(store, query.municipalityId ?? null, query),
  );

  api.get(
    "/staff/categories",
    {
      config: { access: "staff" },
      schema: {
        summary: "The municipality's categories, deactivated ones included",
        querystring: pageQuerySchema,
        response: { 200: pageSchema(categorySchema) },
      },
    },
    (request) => listAllCategories(store, staffOf(request).municipalityId, request.query),
  );

  api.post(
    "/staff/categories",
    {
      config: { access: "staff" },
      schema: {
        summary: "Add a category",
        body: newCategorySchema,
        response: { 201: categorySchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      const { municipalityId } = staffOf(request);
      return store.transaction((records) => addCategory(records, municipalityId, request.body));
    },
  );

  api.patch(
    "/staff/categories/:id",
    {
      config: { access: "staff" },
      schema: {
        summary: "Change one of the municipality's own categories",
        params: idParamsSchema,
        body: categoryChangesSchema,
        response: { 200: categorySchema },
      },
    },
    (request) =>
      changeCategory(store, staffOf(request).municipalityId, request.params.id, request.body),
  );

  api.get(
    "/staff/suggestions",
    {
      config: { access: "staff" },
      schema: {
        summary: "Pending suggestions, grouped by name",
        querystring: pageQuerySchema,
        response: { 200: pageSchema(suggestionGroupSchema) },
      },
    },
    (request) => listSuggestionGroups(store, staffOf(request).municipalityId, request.query),
  );

  api.post(
    "/staff/suggestions/:id",
    {
      config: { access: "staff" },
      schema: {
        summary: "Accept or reject a suggestion and its group",
        params: idParamsSchema,
        body: suggestionDecisionSchema,
        response: { 200: suggestionSchema },
      },
    },
    (request) =>
      decideSuggestion(store, staffOf(request).municipalityId, request.params.id, request.body),
  );
}
