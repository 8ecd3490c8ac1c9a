import { STATUSES } from "@townmend/core";
import { useState, type ReactNode } from "react";
import type { MapViewport } from "@/components/map/types";
import { Button } from "@/components/ui/Button";
import { Chip, ChipBar, ChipGroup } from "@/components/ui/Chip";
import { Pending } from "@/components/ui/Pending";
import { PeriodFields } from "@/components/ui/PeriodFields";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { COMMON, STATUS_NAMES } from "@/constants/wording/common";
import { PORTAL } from "@/constants/wording/portal";
import { usePortalCategories } from "@/hooks/use-portal-categories";
import type { Portal } from "@/hooks/use-portal-state";

interface Props {
  portal: Portal;
  view: MapViewport | undefined;
}

/** Without the values if any of them is chosen, else with them. */
function toggled<Value>(chosen: Value[] = [], ...values: Value[]): Value[] {
  const others = chosen.filter((value) => !values.includes(value));
  return others.length < chosen.length ? others : [...chosen, ...values];
}

function CategoryChoices({ portal: { filter, change }, view }: Props): ReactNode {
  const { query, globalOnly } = usePortalCategories(view);
  const choose = (category?: string[]): void => change({ filter: { ...filter, category } });
  if (!query.data) return <Pending query={query} />;
  return (
    <>
      <ChipGroup label={COMMON.categories}>
        <Chip label={COMMON.all} selected={!filter.category} onPress={choose} />
        {query.data.map(({ name, icon, ids }) => (
          <Chip
            key={name}
            label={name}
            icon={icon}
            selected={ids.some((id) => filter.category?.includes(id))}
            onPress={() => choose(toggled(filter.category, ...ids))}
          />
        ))}
      </ChipGroup>
      {globalOnly && (
        <Text variant="small" color="muted">
          {PORTAL.ownCategoriesHint}
        </Text>
      )}
    </>
  );
}

export function PortalFilters({ portal, view }: Props): ReactNode {
  const { filter, change } = portal;
  const [sheet, setSheet] = useState<"category" | "dates">();
  const close = (): void => setSheet(undefined);
  const period = PORTAL.period(filter);

  function clearDates(): void {
    change({ filter: { ...filter, from: undefined, to: undefined } });
    close();
  }

  return (
    <>
      <ChipBar label={PORTAL.filters}>
        <Chip
          icon="category"
          label={PORTAL.category}
          selected={filter.category ? true : undefined}
          onPress={() => setSheet("category")}
        />
        <Chip
          icon="event"
          label={period ?? PORTAL.dates}
          selected={period ? true : undefined}
          onPress={() => setSheet("dates")}
        />
        {STATUSES.map((status) => (
          <Chip
            key={status}
            dot={status}
            label={STATUS_NAMES[status]}
            selected={filter.status?.includes(status) ?? false}
            onPress={() =>
              change({ filter: { ...filter, status: toggled(filter.status, status) } })
            }
          />
        ))}
      </ChipBar>
      {sheet && (
        <Sheet
          title={PORTAL[sheet]}
          onClose={close}
          footer={<Button label={COMMON.done} onPress={close} />}
        >
          {sheet === "category" ? (
            <CategoryChoices portal={portal} view={view} />
          ) : (
            <>
              <PeriodFields
                period={filter}
                onChange={(days) => change({ filter: { ...filter, ...days } })}
              />
              <Button
                look="plain"
                label={PORTAL.anyDates}
                disabled={!period}
                onPress={clearDates}
              />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
