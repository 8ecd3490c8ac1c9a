import { OTHER_CATEGORY_ID } from "@townmend/core";
import { EVERY, queueFilterOf } from "@/utils/queue-params";

const DEPARTMENT = ["00000000-0000-4000-8000-000000000001"];

it("defaults to the department's open reports, oldest first", () => {
  expect(queueFilterOf({}, DEPARTMENT)).toEqual({
    status: ["submitted", "acknowledged"],
    category: DEPARTMENT,
    sort: "oldest",
  });
});

it("has no category filter without a department", () => {
  expect(queueFilterOf({}, []).category).toBeUndefined();
});

it("lets the parameters override the defaults", () => {
  const params = { status: "resolved,false", category: OTHER_CATEGORY_ID, sort: "newest" };
  expect(queueFilterOf(params, DEPARTMENT)).toEqual({
    status: ["resolved", "false"],
    category: [OTHER_CATEGORY_ID],
    sort: "newest",
  });
});

it(`removes a default filter for the value "${EVERY}"`, () => {
  expect(queueFilterOf({ status: EVERY, category: EVERY }, DEPARTMENT)).toEqual({ sort: "oldest" });
});

it.each([{ q: "Mill Lane" }, { awaitingReply: "true" }])(
  "includes closed reports for %j",
  (params) => {
    expect(queueFilterOf(params, DEPARTMENT).status).toBeUndefined();
  },
);

it("ignores invalid parameters and keeps the valid ones", () => {
  const params = { status: "resolved", sort: "up", from: "2027-02-30", to: "2027-03-01" };
  expect(queueFilterOf(params, [])).toEqual({
    status: ["resolved"],
    sort: "oldest",
    to: "2027-03-01",
  });
});
