import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import {
  bboxAround,
  PAGE_SIZE,
  PLACE,
  type Bbox,
  type QueueFilter,
  type QueueRow,
} from "@townmend/core";
import { useMemo, useState, type ReactNode } from "react";
import { TownMap } from "@/components/map/TownMap";
import { Banner } from "@/components/ui/Banner";
import { Pending, StaleNotice } from "@/components/ui/Pending";
import { Sheet } from "@/components/ui/Sheet";
import { StateMessage } from "@/components/ui/StateMessage";
import { STATUS_NAMES } from "@/constants/wording/common";
import { QUEUE } from "@/constants/wording/queue";
import { useClusterMarkers } from "@/hooks/use-cluster-markers";
import { useBottomClearance } from "@/hooks/use-layout";
import { useMapView } from "@/hooks/use-map-view";
import { useHttp } from "@/hooks/use-parts";
import type { Queue } from "@/hooks/use-queue";
import { fetchQueue } from "@/services/staff";
import { enclosingBbox, snappedBbox } from "@/utils/map-view";
import { QueueItem } from "./QueueItem";

interface Props {
  filter: QueueFilter;
  openId: string | undefined;
  onOpen: (id: string) => void;
}

function ReportsOnMap({ start, filter, openId, onOpen }: Props & { start: Bbox }): ReactNode {
  const http = useHttp();
  const [focus] = useState({ bbox: start });
  const map = useMapView(focus);
  const bbox = map.view && snappedBbox(map.view);
  const inView = useQuery({
    queryKey: ["reports", "queue map", filter, bbox],
    queryFn: bbox ? () => fetchQueue(http, { ...filter, bbox, limit: PAGE_SIZE.max }) : skipToken,
    placeholderData: keepPreviousData,
  });

  const points = useMemo(
    () =>
      (inView.data?.items ?? []).map((row) => ({
        ...row,
        key: row.id,
        label: `${row.category.name}, ${STATUS_NAMES[row.status]}`,
        selected: row.id === openId,
      })),
    [inView.data, openId],
  );
  const [onOneSpot, setOnOneSpot] = useState<QueueRow[]>();
  const markers = useClusterMarkers(points, map, (rows) =>
    rows.length > 1 ? setOnOneSpot(rows) : onOpen(rows[0].id),
  );

  function pick(id: string): void {
    setOnOneSpot(undefined);
    onOpen(id);
  }

  return (
    <>
      {inView.data?.nextCursor ? (
        <Banner tone="info" text={QUEUE.mapIncomplete(PAGE_SIZE.max)} />
      ) : null}
      <StaleNotice query={inView} />
      <TownMap
        label={QUEUE.map}
        markers={markers}
        inset={useBottomClearance()}
        style={{ flex: 1 }}
        {...map.mapProps}
      />
      {onOneSpot && (
        <Sheet title={QUEUE.onOneSpot(onOneSpot.length)} onClose={() => setOnOneSpot(undefined)}>
          {onOneSpot.map((row) => (
            <QueueItem key={row.id} row={row} onPress={() => pick(row.id)} />
          ))}
        </Sheet>
      )}
    </>
  );
}

/** Opens on the first reports of the queue, and then shows whichever are in view. */
export function QueueMap({ queue: { query, rows }, ...rest }: Props & { queue: Queue }): ReactNode {
  const start = enclosingBbox(rows.map((row) => bboxAround(row, PLACE.nearbyRadiusM)));
  if (start) return <ReportsOnMap start={start} {...rest} />;
  return query.data ? (
    <StateMessage icon="done-all" title={QUEUE.empty} hint={QUEUE.emptyHint} />
  ) : (
    <Pending query={query} />
  );
}
