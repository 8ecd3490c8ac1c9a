import { distanceM, PLACE } from "@townmend/core";
import type { ReactNode } from "react";
import { Banner } from "@/components/ui/Banner";
import { PIN } from "@/constants/wording/new-report";
import { useNewReport } from "@/hooks/use-new-report";
import type { Pin } from "@/storage/draft";
import { isWorthOffering, pinAt } from "@/utils/fixes";
import { formatDistance } from "@/utils/places";

/** Warns when `pin` is missing, inaccurate, outside coverage or near a boundary. */
export function PinAdvice({ pin }: { pin: Pin | null }): ReactNode {
  const { locator, place } = useNewReport();
  const { municipality, neighbour } = place.data ?? {};

  if (!pin) {
    if (locator.state === "searching" && !locator.fix)
      return <Banner tone="waiting" text={PIN.locating} />;
    return (
      <Banner
        tone="warning"
        title={PIN.byHandTitle}
        text={locator.state === "deniedOrOff" ? PIN.locationOff : PIN.noFix}
        actions={locator.fix ? undefined : [{ label: PIN.useMyPosition, onPress: locator.search }]}
      />
    );
  }
  return (
    <>
      {pin.accuracyM > PLACE.poorAccuracyM && (
        <Banner
          tone="warning"
          title={PIN.roughTitle}
          text={PIN.rough(formatDistance(pin.accuracyM))}
        />
      )}
      {municipality === null && <Banner tone="warning" text={PIN.notCoveredHint} />}
      {municipality && neighbour && (
        <Banner
          tone="warning"
          title={PIN.borderTitle}
          text={PIN.border(municipality.name, neighbour.name)}
        />
      )}
    </>
  );
}

/** A fix that came too late to move the pin by itself. */
export function LateFixOffer({ pin }: { pin: Pin | null }): ReactNode {
  const {
    locator: { fix },
    change,
  } = useNewReport();
  if (!fix || !isWorthOffering(fix, pin)) return null;
  return (
    <Banner
      tone="info"
      text={PIN.lateFix(
        formatDistance(fix.accuracyM),
        pin ? formatDistance(distanceM(pin, fix)) : undefined,
      )}
      actions={[{ label: PIN.useLateFix, onPress: () => change({ pin: pinAt(fix) }) }]}
    />
  );
}
