import { OTHER_CATEGORY_ID } from "@townmend/core";
import { portalPath, readPortalParams } from "@/utils/portal-params";

test("the state survives a round trip through the URL", () => {
  const state = {
    camera: { centre: { lat: 0, lng: -179.12345 }, zoom: 14.25 },
    listed: true,
    filter: {
      category: [OTHER_CATEGORY_ID],
      status: ["false", "resolved"],
      from: "2027-01-01",
      to: "2027-01-31",
    },
    spot: { lat: 0, lng: -179.123 },
    reportId: "7d0c3a52-6f0e-4b8e-9a41-0c5d2f1e8b77",
  };
  const [path, query] = portalPath(state).split("?");
  expect(path).toBe("/app/portal");
  expect(readPortalParams(Object.fromEntries(new URLSearchParams(query)))).toEqual(state);
});

test.each([
  { lat: "91", lng: "0", zoom: "5" },
  { lat: "", lng: "", zoom: "5" },
  { lat: "1", lng: "1", zoom: "99" },
  { lat: "1", lng: "1" },
  { category: "potholes", from: "2027-02-30", to: ["2027-01-01", "2027-01-02"] },
  { spot: "1", report: "../me", view: "globe" },
  { spot: null, report: null, zoom: null },
])("%j is ignored, and valid parameters are kept", (invalidParams) => {
  expect(portalPath(readPortalParams({ ...invalidParams, status: "resolved" }))).toBe(
    "/app/portal?status=resolved",
  );
});
