import type { User } from "@townmend/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useGo, type ScreenProps } from "@/app/navigation/routes";
import { BulkActions } from "@/components/queue/BulkActions";
import { QueueFilters } from "@/components/queue/QueueFilters";
import { QueueList } from "@/components/queue/QueueList";
import { QueueMap } from "@/components/queue/QueueMap";
import { CasePane } from "@/components/staff/CasePane";
import { IconButton } from "@/components/ui/Button";
import { Pending } from "@/components/ui/Pending";
import { Screen, ScreenFrame } from "@/components/ui/Screen";
import { StateMessage } from "@/components/ui/StateMessage";
import { BULK, QUEUE } from "@/constants/wording/queue";
import { useDepartment } from "@/hooks/use-department";
import { useIsWide } from "@/hooks/use-layout";
import { useQueue } from "@/hooks/use-queue";
import { useSelection } from "@/hooks/use-selection";
import { useShortcuts } from "@/hooks/use-shortcuts";
import { themed } from "@/hooks/use-theme";
import { useUser } from "@/hooks/use-user";
import { reportAfter } from "@/stores/queue-order";
import { queueFilterOf, type QueueParams } from "@/utils/queue-params";

function Desk({ staff, params }: { staff: User; params: QueueParams }): ReactNode {
  const styles = useStyles();
  const go = useGo();
  const wide = useIsWide();
  const [department, setDepartment] = useDepartment(staff);
  const filter = queueFilterOf(params, department ?? []);
  const queue = useQueue(filter, department !== undefined);
  const selection = useSelection(queue.rows);

  const onMap = params.view === "map";
  const openId = params.report;
  const open = (id: string | undefined): void => {
    if (id && (wide || openId)) go.setParams({ report: id });
    else if (id) go.navigate("ReportDetail", { id });
  };
  useShortcuts({
    j: () => open(reportAfter(queue.rows, openId)),
    k: () => open(queue.rows[queue.rows.findIndex(({ id }) => id === openId) - 1]?.id),
    x: () => openId && selection.toggle(openId),
  });

  function finishBulk(): void {
    selection.stop();
    void queue.settle();
  }

  const openCase = openId ? (
    <CasePane
      key={openId}
      id={openId}
      onOpen={open}
      onClose={() => go.setParams({ report: undefined })}
    />
  ) : null;
  // A link from a desk, opened on a phone.
  if (openCase && !wide) return <ScreenFrame>{openCase}</ScreenFrame>;

  return (
    <Screen
      title={staff.municipality?.name ?? QUEUE.title}
      subtitle={QUEUE.title}
      scrolls={false}
      maxWidth="100%"
      tools={
        <>
          {!onMap &&
            (selection.active ? (
              <IconButton icon="close" label={BULK.stop} onPress={selection.stop} />
            ) : (
              <IconButton icon="checklist" label={BULK.select} onPress={selection.start} />
            ))}
          <IconButton
            icon={onMap ? "view-list" : "map"}
            label={onMap ? QUEUE.showList : QUEUE.showMap}
            onPress={() => go.setParams({ view: onMap ? undefined : "map" })}
          />
        </>
      }
    >
      <QueueFilters
        params={params}
        filter={filter}
        totals={queue.query.data?.pages[0]}
        department={department ?? []}
        onDepartment={setDepartment}
      />
      <View style={[styles.panes, wide && styles.ruled]}>
        <View style={wide && !onMap ? styles.list : styles.rest}>
          {onMap ? (
            <QueueMap queue={queue} filter={filter} openId={openId} onOpen={open} />
          ) : (
            <QueueList
              queue={queue}
              selection={selection}
              searching={filter.q !== undefined}
              openId={openId}
              onOpen={open}
            />
          )}
          {selection.active && !onMap && <BulkActions selection={selection} onDone={finishBulk} />}
        </View>
        {wide && (
          <View style={[styles.rest, styles.beside]}>
            {openCase ?? <StateMessage icon="inbox" title={QUEUE.nothingOpen} hint={QUEUE.keys} />}
          </View>
        )}
      </View>
    </Screen>
  );
}

export function QueueScreen({ route }: ScreenProps<"Queue">): ReactNode {
  const staff = useUser();
  if (staff.data) return <Desk staff={staff.data} params={route.params ?? {}} />;
  return (
    <Screen title={QUEUE.title}>
      <Pending query={staff} />
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  panes: { flex: 1, flexDirection: "row" },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  list: { width: 440, paddingTop: 8 },
  rest: { flex: 1 },
  beside: { borderLeftWidth: 1, borderColor: colors.line },
}));
