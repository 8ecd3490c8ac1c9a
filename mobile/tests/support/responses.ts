import {
  categorySchema,
  dashboardSchema,
  placeSchema,
  publicReportSchema,
  reportSchema,
  userSchema,
} from "@townmend/core";

// The fixtures are parsed with the API's schemas, so they cannot drift from the server's responses.
const createId = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;
const TIMESTAMP = "2026-05-20T08:00:00.000Z";
const TOWN = { id: createId(2), name: "Alderwick" };

export const POTHOLE = categorySchema.parse({
  id: createId(1),
  name: "Pothole",
  icon: "remove-road",
  municipalityId: null,
  active: true,
});

export const PLACE = placeSchema.parse({
  address: "Near Market Street",
  locality: TOWN.name,
  countryCode: "ZZ",
  municipality: TOWN,
  neighbour: null,
});

export const CITIZEN = userSchema.parse({
  id: createId(3),
  email: "citizen@example.org",
  displayName: "Citizen",
  role: "citizen",
  municipalityId: null,
  municipality: null,
  score: 0,
  level: 1,
  pushToken: null,
  notificationsOn: true,
  unreadMessages: 0,
  unreadUpdates: 0,
  createdAt: TIMESTAMP,
});

export const STAFF = {
  ...CITIZEN,
  id: createId(4),
  role: "staff",
  municipalityId: TOWN.id,
  municipality: TOWN,
};

export const REPORT = reportSchema.parse({
  ...PLACE,
  id: createId(5),
  reference: "1001",
  userId: CITIZEN.id,
  reporterName: CITIZEN.displayName,
  municipalityId: TOWN.id,
  categoryId: POTHOLE.id,
  category: POTHOLE,
  note: null,
  photoKey: createId(6),
  photoWidth: 1200,
  photoHeight: 1600,
  lat: 52,
  lng: 5,
  accuracyM: 8,
  timezone: "UTC",
  deviceModel: "Pixel 9",
  capturedAt: TIMESTAMP,
  submittedAt: TIMESTAMP,
  status: "submitted",
  isPublic: true,
  hiddenByCitizen: false,
  hiddenByStaff: false,
  awaitingReply: false,
  unreadMessages: 0,
  unreadUpdates: 0,
  statusEvents: [],
  handovers: [],
  messages: [],
  suggestion: null,
});

export const PUBLIC_REPORT = publicReportSchema.parse({ ...REPORT, date: "2026-05-20" });

export const DASHBOARD = dashboardSchema.parse({
  counts: { submitted: 1, acknowledged: 0, resolved: 0, false: 0 },
  weeks: [{ start: "2026-05-18", received: 1, closed: 0 }],
  categories: [{ category: POTHOLE, count: 1 }],
  medianSecondsToAcknowledge: null,
  medianSecondsToResolve: null,
  oldestOpen: [],
});

export const createPage = (...items) => ({ items, nextCursor: null });

/** A page of GET /reports/mine or GET /staff/reports. */
export function createReportPage(...reports) {
  const counts = { submitted: 0, acknowledged: 0, resolved: 0, false: 0 };
  for (const { status } of reports) counts[status]++;
  return { ...createPage(...reports), counts, categoryCounts: counts, awaitingReplyCount: 0 };
}
