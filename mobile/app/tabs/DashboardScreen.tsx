import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { periodSchema, type Period } from "@townmend/core";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { subWeeks } from "date-fns/subWeeks";
import { useState, type ReactNode } from "react";
import { useGo, type ScreenProps } from "@/app/navigation/routes";
import { Figures } from "@/components/dashboard/Figures";
import { Button } from "@/components/ui/Button";
import { Chip, ChipBar } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Layout";
import { Pending, StaleNotice } from "@/components/ui/Pending";
import { PeriodFields } from "@/components/ui/PeriodFields";
import { Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";
import { SIZE } from "@/constants/theme";
import { CATEGORIES, SUGGESTIONS } from "@/constants/wording/categories";
import { COMMON } from "@/constants/wording/common";
import { DASHBOARD } from "@/constants/wording/dashboard";
import { TABS } from "@/constants/wording/tabs";
import { useHttp } from "@/hooks/use-parts";
import { useUser } from "@/hooks/use-user";
import { fetchDashboard } from "@/services/staff";
import { formatPeriod, toDay } from "@/utils/dates";

const lastWeeks = (weeks: number): Period => ({
  from: toDay(startOfISOWeek(subWeeks(new Date(), weeks - 1))),
});

export function DashboardScreen({ route: { params } }: ScreenProps<"Dashboard">): ReactNode {
  const go = useGo();
  const http = useHttp();
  const [typed, setTyped] = useState<Period>();

  const custom = params?.from || params?.to ? periodSchema.safeParse(params).data : undefined;
  const preset =
    DASHBOARD.presets.find(({ name }) => name === params?.period) ?? DASHBOARD.presets[1];
  const period = custom ?? (preset.weeks ? lastWeeks(preset.weeks) : {});
  const figures = useQuery({
    queryKey: ["reports", "dashboard", period],
    queryFn: () => fetchDashboard(http, period),
    subscribed: useIsFocused(),
  });

  function applyTyped(): void {
    go.navigate("Dashboard", { period: "all", ...typed });
    setTyped(undefined);
  }

  return (
    <Screen
      title={TABS.Dashboard}
      subtitle={useUser().data?.municipality?.name}
      maxWidth={SIZE.twoColumns}
    >
      <Row wrap>
        <Button
          grow
          look="tinted"
          icon="category"
          label={CATEGORIES.title}
          onPress={() => go.navigate("Categories")}
        />
        <Button
          grow
          look="tinted"
          icon="tips-and-updates"
          label={SUGGESTIONS.title}
          onPress={() => go.navigate("Suggestions")}
        />
      </Row>
      <ChipBar label={DASHBOARD.period}>
        {DASHBOARD.presets.map(({ name, label }) => (
          <Chip
            key={name}
            label={label}
            selected={!custom && name === preset.name}
            onPress={() => go.navigate("Dashboard", { period: name })}
          />
        ))}
        <Chip
          icon="date-range"
          label={custom ? formatPeriod(custom) : DASHBOARD.custom}
          selected={custom !== undefined}
          onPress={() => setTyped(period)}
        />
      </ChipBar>
      <StaleNotice query={figures} />
      {figures.data ? (
        <Figures figures={figures.data} period={period} />
      ) : (
        <Pending query={figures} />
      )}
      {typed && (
        <Sheet
          title={DASHBOARD.period}
          onClose={() => setTyped(undefined)}
          footer={<Button label={COMMON.done} onPress={applyTyped} />}
        >
          <PeriodFields period={typed} onChange={setTyped} />
        </Sheet>
      )}
    </Screen>
  );
}
