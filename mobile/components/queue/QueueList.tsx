import { useEffect, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useGo } from "@/app/navigation/routes";
import { Chip } from "@/components/ui/Chip";
import { Column } from "@/components/ui/Layout";
import { PagedList } from "@/components/ui/PagedList";
import { StateMessage } from "@/components/ui/StateMessage";
import { COMMON } from "@/constants/wording/common";
import { QUEUE } from "@/constants/wording/queue";
import type { Queue } from "@/hooks/use-queue";
import type { Selection } from "@/hooks/use-selection";
import { EVERY } from "@/utils/queue-params";
import { QueueItem } from "./QueueItem";

const EVERYWHERE = {
  status: EVERY,
  category: EVERY,
  awaitingReply: undefined,
  from: undefined,
  to: undefined,
};

interface Props {
  queue: Queue;
  selection: Selection;
  searching: boolean;
  openId: string | undefined;
  onOpen: (id: string) => void;
}

export function QueueList({
  queue: { query, rows, arrived, settle },
  selection,
  searching,
  openId,
  onOpen,
}: Props): ReactNode {
  const go = useGo();

  // The keyboard may open a report whose row is out of sight.
  useEffect(() => {
    if (Platform.OS === "web")
      document.querySelector("[aria-current=true]")?.scrollIntoView({ block: "nearest" });
  }, [openId]);

  return (
    <Column fill>
      <PagedList
        query={query}
        items={rows}
        onRefresh={settle}
        renderItem={(row) => (
          <QueueItem
            row={row}
            current={row.id === openId}
            ticked={selection.active ? selection.rows.includes(row) : undefined}
            onPress={() => (selection.active ? selection.toggle(row.id) : onOpen(row.id))}
            onLongPress={() => selection.toggle(row.id)}
          />
        )}
        empty={
          searching ? (
            <StateMessage
              icon="search-off"
              title={QUEUE.noMatch}
              hint={QUEUE.noMatchHint}
              action={{ label: COMMON.clearFilters, onPress: () => go.setParams(EVERYWHERE) }}
            />
          ) : (
            <StateMessage icon="done-all" title={QUEUE.empty} hint={QUEUE.emptyHint} />
          )
        }
      />
      {arrived > 0 && (
        <View style={styles.arrivals}>
          <Chip
            selected
            icon="arrow-upward"
            label={QUEUE.arrived(arrived)}
            onPress={() => void settle()}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ arrivals: { position: "absolute", alignSelf: "center" } });
