import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Category } from "@townmend/core";
import { fetchOfferedCategories, fetchStaffCategories } from "@/services/categories";
import { KEPT_OFFLINE } from "@/services/query-client";
import { useHttp } from "./use-parts";

/** What a citizen can pick in a municipality; the global ones alone without one. */
export function useOfferedCategories(
  municipalityId: string | undefined,
): UseQueryResult<Category[]> {
  const http = useHttp();
  return useQuery({
    queryKey: ["categories", "offered", municipalityId],
    queryFn: () => fetchOfferedCategories(http, municipalityId),
    ...KEPT_OFFLINE,
  });
}

/** All of the staff member's municipality, deactivated ones included. */
export function useStaffCategories(): UseQueryResult<Category[]> {
  const http = useHttp();
  return useQuery({ queryKey: ["categories", "staff"], queryFn: () => fetchStaffCategories(http) });
}
