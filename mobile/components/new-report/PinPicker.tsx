import { offsetPoint, UNKNOWN_ADDRESS, type Municipality, type Point } from "@townmend/core";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TownMap } from "@/components/map/TownMap";
import { IconButton } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { Row } from "@/components/ui/Layout";
import { InfoRow, MenuRow } from "@/components/ui/MenuRow";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { PIN } from "@/constants/wording/new-report";
import { useNewReport } from "@/hooks/use-new-report";
import { usePinFocus } from "@/hooks/use-pin-focus";
import type { Pin } from "@/storage/draft";
import { formatPoint } from "@/utils/places";
import { MunicipalityFinder } from "./MunicipalityFinder";
import { LateFixOffer, PinAdvice } from "./PinAdvice";

const STEP_M = 5;
const NUDGES = [
  { direction: "west", northM: 0, eastM: -STEP_M },
  { direction: "north", northM: STEP_M, eastM: 0 },
  { direction: "south", northM: -STEP_M, eastM: 0 },
  { direction: "east", northM: 0, eastM: STEP_M },
] as const;

function PlaceName({ pin }: { pin: Pin }): ReactNode {
  const { data, isLoading } = useNewReport().place;
  if (data)
    return (
      <InfoRow
        icon="place"
        title={data.address}
        detail={data.municipality ? PIN.goesTo(data.municipality.name) : PIN.notCovered}
      />
    );
  if (isLoading) return <InfoRow icon="place" title={PIN.lookingUp} detail={formatPoint(pin)} />;
  return (
    <InfoRow
      icon="place"
      title={UNKNOWN_ADDRESS}
      detail={`${formatPoint(pin)}\n${PIN.foundOnSending}`}
    />
  );
}

export function PinPicker({ pin }: { pin: Pin | null }): ReactNode {
  const { change, place } = useNewReport();
  const [focus, setFocus] = usePinFocus(pin);
  const [centre, setCentre] = useState<Point>();
  const placeByHand = ({ lat, lng }: Point): void => change({ pin: { lat, lng, accuracyM: 0 } });
  const lost = !pin || place.data?.municipality === null;

  function showMunicipality(municipality: Municipality): void {
    setFocus({ centre: municipality.centre, zoom: 15 });
    // The map calls onViewChange only after its animation ends.
    setCentre(municipality.centre);
  }

  return (
    <Section title={PIN.title}>
      <RowGroup>
        <TownMap
          inPage
          label={PIN.map}
          focus={focus}
          pin={pin}
          onMovePin={placeByHand}
          onViewChange={(view) => setCentre(view.centre)}
          style={styles.map}
        />
        {pin && <PlaceName pin={pin} />}
        {lost ? (
          <MenuRow
            icon="add-location-alt"
            title={PIN.placeAtCentre}
            onPress={() => centre && placeByHand(centre)}
          />
        ) : (
          <Row wrap spread gap={0} style={styles.nudges}>
            <Text variant="label" color="muted">
              {PIN.nudge}
            </Text>
            <Row gap={0}>
              {NUDGES.map(({ direction, northM, eastM }) => (
                <IconButton
                  key={direction}
                  icon={direction}
                  color="link"
                  label={PIN[direction]}
                  onPress={() => placeByHand(offsetPoint(pin, northM, eastM))}
                />
              ))}
            </Row>
          </Row>
        )}
      </RowGroup>
      <PinAdvice pin={pin} />
      <LateFixOffer pin={pin} />
      {lost && <MunicipalityFinder onPick={showMunicipality} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 220 },
  nudges: { paddingLeft: 14, paddingRight: 6 },
});
