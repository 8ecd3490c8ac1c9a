import { OTHER_CATEGORY_ID, type Category, type CategoryIcon, type Street } from "@townmend/core";
import type * as Row from "@townmend/server/database/tables";
import type { AddressPoint } from "@townmend/server/municipalities/importer";
import type { MultiPolygon } from "geojson";

export interface MemoryMunicipality extends Row.MunicipalityRow {
  boundary: MultiPolygon;
}

/** The database's tables as plain arrays, each in the order its rows were added. */
export interface MemoryTables {
  lastSeq: number;
  municipalities: MemoryMunicipality[];
  streets: Street[];
  addresses: AddressPoint[];
  users: Row.Account[];
  signInCodes: Row.SignInCodeRow[];
  sessions: Row.SessionRow[];
  categories: Category[];
  suggestions: Row.SuggestionRow[];
  loosePhotos: Row.LoosePhotoRow[];
  submissions: Row.SubmissionRow[];
  reports: Row.ReportRow[];
  statusEvents: Row.StatusEventRow[];
  messages: Row.MessageRow[];
  handovers: Row.HandoverRow[];
  unsettledEvents: Row.UnsettledEventRow[];
  scoreEvents: Row.ScoreEventRow[];
  notifications: Row.NotificationRow[];
}

const GLOBAL_CATEGORIES: [string, CategoryIcon][] = [
  ["Other", "more-horiz"],
  ["Pothole", "remove-road"],
  ["Damaged pavement", "directions-walk"],
  ["Street light", "lightbulb"],
  ["Litter", "delete"],
  ["Dumped waste", "delete-sweep"],
  ["Graffiti", "format-paint"],
  ["Traffic signal", "traffic"],
  ["Road sign", "signpost"],
  ["Drain or flooding", "water-drop"],
  ["Trees and parks", "park"],
  ["Abandoned vehicle", "car-crash"],
];

export function emptyTables(): MemoryTables {
  return {
    lastSeq: 0,
    categories: GLOBAL_CATEGORIES.map(([name, icon], index) => ({
      id: OTHER_CATEGORY_ID.slice(0, -2) + String(index).padStart(2, "0"),
      name,
      icon,
      municipalityId: null,
      active: true,
    })),
    municipalities: [],
    streets: [],
    addresses: [],
    users: [],
    signInCodes: [],
    sessions: [],
    suggestions: [],
    loosePhotos: [],
    submissions: [],
    reports: [],
    statusEvents: [],
    messages: [],
    handovers: [],
    unsettledEvents: [],
    scoreEvents: [],
    notifications: [],
  };
}
