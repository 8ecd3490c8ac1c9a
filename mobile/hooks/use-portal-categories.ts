import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Category, CategoryIcon } from "@townmend/core";
import type { MapViewport } from "@/components/map/types";
import { fetchOfferedCategories } from "@/services/categories";
import { useMapTowns } from "./use-map-towns";
import { useHttp } from "./use-parts";

/** Categories of different municipalities that share a name are one choice. */
interface CategoryChoice {
  name: string;
  icon: CategoryIcon;
  ids: string[];
}

/** Each municipality costs a request, so a view of more offers the global categories alone. */
const MAX_TOWNS = 20;

function byName(categories: Category[]): CategoryChoice[] {
  const choices = new Map<string, CategoryChoice>();
  for (const { id, name, icon } of categories) {
    const choice = choices.get(name.toLowerCase()) ?? { name, icon, ids: [] };
    if (!choice.ids.includes(id)) choice.ids.push(id);
    choices.set(name.toLowerCase(), choice);
  }
  return [...choices.values()];
}

/** The global categories and those of the municipalities in view. */
export function usePortalCategories(view: MapViewport | undefined): {
  query: UseQueryResult<CategoryChoice[]>;
  globalOnly: boolean;
} {
  const http = useHttp();
  const towns = useMapTowns(view);
  const globalOnly = towns.length > MAX_TOWNS;
  const townIds = globalOnly ? [] : towns.map(({ id }) => id);
  const query = useQuery({
    queryKey: ["categories", "portal", townIds],
    async queryFn() {
      const offers = await Promise.all(
        [undefined, ...townIds].map((id) => fetchOfferedCategories(http, id)),
      );
      return byName(offers.flat());
    },
  });
  return { query, globalOnly };
}
