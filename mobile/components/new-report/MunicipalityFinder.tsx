import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { Municipality } from "@townmend/core";
import { useState, type ReactNode } from "react";
import { FailureBanner } from "@/components/ui/Banner";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Column } from "@/components/ui/Layout";
import { SearchField } from "@/components/ui/SearchField";
import { Text } from "@/components/ui/Text";
import { PIN } from "@/constants/wording/new-report";
import { useHttp } from "@/hooks/use-parts";
import { useSettled } from "@/hooks/use-settled";
import { fetchMunicipalities } from "@/services/places";

const SHOWN = 6;

/** Covered municipalities by name, to bring the map to the right town when there is no position. */
export function MunicipalityFinder({
  onPick,
}: {
  onPick: (municipality: Municipality) => void;
}): ReactNode {
  const http = useHttp();
  const [search, setSearch] = useState("");
  const q = useSettled(search);
  const { data, error } = useQuery({
    queryKey: ["municipalities by name", q],
    queryFn: () => fetchMunicipalities(http, { q, limit: SHOWN }),
    placeholderData: keepPreviousData,
  });

  return (
    <Column gap={4}>
      <SearchField label={PIN.findMunicipality} value={search} onChange={setSearch} />
      <FailureBanner error={error} />
      {data?.items.length === 0 && <Text color="muted">{PIN.noMunicipality}</Text>}
      <ChipGroup label={PIN.showMunicipality}>
        {data?.items.map((municipality) => (
          <Chip
            key={municipality.id}
            icon="location-city"
            label={municipality.name}
            onPress={() => onPick(municipality)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}
