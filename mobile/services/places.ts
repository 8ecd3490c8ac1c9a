import type { MunicipalitiesQuery, Municipality, Page, Place, PlaceQuery } from "@townmend/core";
import type { Http } from "./http";

export function fetchPlace(http: Http, params: PlaceQuery): Promise<Place> {
  return http("GET", "/geo/reverse", { params });
}

export function fetchMunicipalities(
  http: Http,
  params: MunicipalitiesQuery,
): Promise<Page<Municipality>> {
  return http("GET", "/municipalities", { params });
}
