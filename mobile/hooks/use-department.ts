import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { User } from "@townmend/core";
import { z } from "zod";
import { accountKey, savedValues } from "@/storage/saved-values";

const saved = savedValues(AsyncStorage, z.array(z.string()));

/** The categories that this staff member works on: empty for all, undefined until it is read. */
export function useDepartment(
  staff: User,
): [string[] | undefined, (categoryIds: string[]) => void] {
  const queries = useQueryClient();
  const key = accountKey(staff.id, `department.${staff.municipalityId}`);
  const { data } = useQuery({
    queryKey: [key],
    queryFn: async () => (await saved.read(key)) ?? [],
    networkMode: "always",
    staleTime: Infinity,
  });
  return [
    data,
    (categoryIds) => {
      queries.setQueryData([key], categoryIds);
      saved.write(key, categoryIds).catch(() => "with storage full, it lasts until the app closes");
    },
  ];
}
