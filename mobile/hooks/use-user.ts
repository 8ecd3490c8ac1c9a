import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { User, UserChanges } from "@townmend/core";
import { changeUser, fetchUser } from "@/services/account";
import { KEPT_OFFLINE } from "@/services/query-client";
import { useAction } from "./use-action";
import { useHttp } from "./use-parts";

const USER_KEY = ["me", "user"];

export function useUser(refetchInterval?: number): UseQueryResult<User> {
  const http = useHttp();
  return useQuery({
    queryKey: USER_KEY,
    queryFn: () => fetchUser(http),
    refetchInterval,
    ...KEPT_OFFLINE,
  });
}

export function useChangeUser(): UseMutationResult<User, Error, UserChanges> {
  const queries = useQueryClient();
  return useAction(changeUser, (user) => queries.setQueryData(USER_KEY, user));
}
