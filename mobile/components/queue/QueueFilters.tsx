import { useMutation } from "@tanstack/react-query";
import type { QueueFilter, QueuePage } from "@townmend/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useGo } from "@/app/navigation/routes";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Chip, ChipBar } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { SIZE } from "@/constants/theme";
import { QUEUE } from "@/constants/wording/queue";
import { useIsWide } from "@/hooks/use-layout";
import { useHttp } from "@/hooks/use-parts";
import { offerCsv } from "@/services/download";
import { fetchQueueCsv } from "@/services/staff";
import { formatPeriod, toDay } from "@/utils/dates";
import { EVERY, type QueueParams } from "@/utils/queue-params";
import { DepartmentChip } from "./DepartmentChip";
import { QueueSearch } from "./QueueSearch";
import { StatusChips } from "./StatusChips";

interface Props {
  params: QueueParams;
  filter: QueueFilter;
  totals: QueuePage | undefined;
  department: string[];
  onDepartment: (categoryIds: string[]) => void;
}

export function QueueFilters({
  params,
  filter,
  totals,
  department,
  onDepartment,
}: Props): ReactNode {
  const go = useGo();
  const http = useHttp();
  const wide = useIsWide();
  const { category = [], sort, from, to } = filter;
  const exporting = useMutation({
    mutationFn: async () =>
      offerCsv(`townmend-reports-${toDay(new Date())}.csv`, await fetchQueueCsv(http, filter)),
  });

  function choose(categoryIds: string[]): void {
    onDepartment(categoryIds);
    go.setParams({ category: categoryIds.join() || undefined });
  }

  return (
    <View style={[styles.filters, wide && styles.inLines]}>
      <View style={[styles.search, wide && styles.searchBeside]}>
        <QueueSearch q={params.q ?? ""} />
      </View>
      <StatusChips filter={filter} totals={totals} />
      <ChipBar label={QUEUE.filters}>
        {(from ?? to) !== undefined && (
          <Chip
            selected
            icon="close"
            label={formatPeriod(filter)}
            onPress={() => go.setParams({ from: undefined, to: undefined })}
          />
        )}
        <DepartmentChip chosen={category} onChoose={choose} />
        {department.length > 0 && category.join() !== department.join() && (
          <Chip icon="undo" label={QUEUE.backToDepartment} onPress={() => choose(department)} />
        )}
        <Chip
          icon="swap-vert"
          label={QUEUE.sort[sort]}
          onPress={() => go.setParams({ sort: sort === "oldest" ? "newest" : undefined })}
        />
        <Chip
          icon="file-download"
          label={exporting.isPending ? QUEUE.exporting : QUEUE.export}
          onPress={() => !exporting.isPending && exporting.mutate()}
        />
      </ChipBar>
      {totals && category.length > 0 && (
        <Row spread>
          <Text variant="small" color="muted">
            {QUEUE.outside(totals.counts.submitted - totals.categoryCounts.submitted)}
          </Text>
          <Button
            look="plain"
            label={QUEUE.showOutside}
            onPress={() => go.setParams({ category: EVERY })}
          />
        </Row>
      )}
      <FailureBanner error={exporting.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SIZE.pagePadding, paddingBottom: 4 },
  inLines: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 16,
    paddingBottom: 8,
  },
  search: { marginBottom: 4 },
  searchBeside: { width: 300, marginBottom: 0 },
});
