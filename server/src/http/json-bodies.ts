import type { Api } from "./api";

/** Many clients name JSON as the type of every call, also of those that have no body. */
export function allowEmptyJsonBodies(api: Api): void {
  const parseJson = api.getDefaultJsonParser("error", "error");
  api.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null)),
  );
}
