import type {
  Bbox,
  MapSettings,
  MunicipalitiesQuery,
  Municipality,
  Page,
  Place,
  PlaceQuery,
  Street,
} from "@townmend/core";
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

export function fetchStreets(http: Http, bbox: Bbox): Promise<Page<Street>> {
  return http("GET", "/geo/streets", { params: { bbox } });
}

export function fetchMapSettings(http: Http): Promise<MapSettings> {
  return http("GET", "/geo/map");
}
