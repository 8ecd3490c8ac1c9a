import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { distanceM, type Category, type OwnReport, type Place } from "@townmend/core";
import { useState } from "react";
import { fetchPlace } from "@/services/places";
import type { Draft } from "@/storage/draft";
import { requiredContext } from "@/utils/required-context";
import { useOfferedCategories } from "./use-categories";
import { useLocator, type Locator } from "./use-locator";
import { useOutbox, useUnsentReport } from "./use-outbox";
import { useOwnReports } from "./use-own-reports";
import { useHttp } from "./use-parts";

/** What the steps of a new report share. */
interface NewReport {
  id: string;
  /** Exists from the moment the photo is taken. */
  draft: Draft | undefined;
  /** The report is queued or already on the server, so `id` must not be used for another photo. */
  isSubmitted: boolean;
  change: (changes: Partial<Draft>) => void;
  locator: Locator;
  place: UseQueryResult<Place>;
  categories: UseQueryResult<Category[]>;
  /** Whether `categories` is known to be the list for the pin's municipality. */
  categoriesCertain: boolean;
  lastReport: OwnReport | undefined;
}

export const [NewReportContext, useNewReport] = requiredContext<NewReport>("A new report");

/** Offline, a pin this close to an earlier report is offered that municipality's categories. */
const SAME_AREA_M = 1000;

/** Gathers place and categories while the citizen is still busy with the photo. */
export function useNewReportState(id: string): NewReport {
  const http = useHttp();
  const { drafts } = useOutbox();
  const draft = useUnsentReport(id);
  const [wasDraftCreated, setWasDraftCreated] = useState(false);
  if (draft && !wasDraftCreated) setWasDraftCreated(true);
  const pin = draft?.pin;
  const { reports } = useOwnReports();

  const place = useQuery({
    queryKey: ["place", pin],
    queryFn: pin ? () => fetchPlace(http, pin) : skipToken,
  });
  const earlierHere = reports.find((report) => pin && distanceM(report, pin) < SAME_AREA_M);
  const local = useOfferedCategories(
    place.data ? place.data.municipality?.id : earlierHere?.municipalityId,
  );
  const global = useOfferedCategories(undefined);

  return {
    id,
    draft,
    isSubmitted: draft ? draft.delivery !== null : wasDraftCreated,
    change(changes) {
      // Once it is on its way, an edit would show here but never reach the server.
      if (!draft?.delivery) void drafts.change(id, changes);
    },
    locator: useLocator(draft),
    place,
    categories: local.data ? local : global,
    categoriesCertain: Boolean(place.data && local.data),
    lastReport: reports[0],
  };
}
