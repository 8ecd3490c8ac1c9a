import type { ReactNode } from "react";
import { TownMap } from "@/components/map/TownMap";
import { RowGroup } from "@/components/ui/Card";
import { InfoRow } from "@/components/ui/MenuRow";
import { REPORT } from "@/constants/wording/report";
import type { Pin } from "@/storage/draft";
import { formatDistance, formatPoint } from "@/utils/places";

export function PlaceCard({
  pin: { lat, lng, accuracyM },
  address,
}: {
  pin: Pin;
  address: string;
}): ReactNode {
  const centre = { lat, lng };
  const accuracy =
    accuracyM === 0 ? REPORT.placedByHand : REPORT.accuracy(formatDistance(accuracyM));
  return (
    <RowGroup>
      <TownMap
        inPage
        label={REPORT.map}
        focus={{ centre, zoom: 17 }}
        pin={{ lat, lng, accuracyM }}
        style={{ height: 190 }}
      />
      <InfoRow icon="place" title={address} detail={`${accuracy} · ${formatPoint(centre)}`} />
    </RowGroup>
  );
}
