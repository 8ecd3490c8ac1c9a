import type { Status, StatusCounts } from "@townmend/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { tint } from "@/constants/theme";
import { STATUS_NAMES } from "@/constants/wording/common";
import { useColors } from "@/hooks/use-theme";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  statuses: readonly Status[];
  counts: StatusCounts;
  onPress: (status: Status) => void;
}

export function CountTiles({ statuses, counts, onPress }: Props): ReactNode {
  const colors = useColors();
  return (
    <Row wrap style={styles.tiles}>
      {statuses.map((status) => {
        const count = counts[status].toLocaleString("en");
        return (
          <Touchable
            key={status}
            label={`${count} ${STATUS_NAMES[status]}`}
            onPress={() => onPress(status)}
            style={[
              styles.tile,
              statuses.length === 3 ? styles.threeColumns : styles.twoColumns,
              { backgroundColor: tint(colors[status]) },
            ]}
          >
            <Text variant="title" color={status}>
              {count}
            </Text>
            <Text variant="caption" color={status}>
              {STATUS_NAMES[status]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: "stretch" },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingVertical: 12,
    paddingHorizontal: 6,
    borderRadius: 14,
  },
  twoColumns: { flexBasis: "45%" },
  // A minimum rather than a basis, so that a tile wraps when enlarged text overflows a third.
  threeColumns: { minWidth: "30%" },
});
