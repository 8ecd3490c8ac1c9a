import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";
import type { Http } from "@/services/http";
import { useHttp } from "./use-parts";

const CHANGEABLE = ["me", "reports", "categories"];

/** Asks again for whatever an action may have changed. Only what is on screen is fetched now. */
export function refreshAfterAction(queries: QueryClient): void {
  for (const name of CHANGEABLE) void queries.invalidateQueries({ queryKey: [name] });
}

/** A call that changes something. Even after a refusal the screen is refreshed, to show why. */
export function useAction<Input = void, Result = unknown>(
  call: (http: Http, input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): UseMutationResult<Result, Error, Input> {
  const http = useHttp();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input) => call(http, input),
    onSuccess: (result) => onSuccess?.(result),
    onSettled: () => refreshAfterAction(queries),
  });
}
