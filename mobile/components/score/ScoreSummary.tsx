import { levelProgress } from "@townmend/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { tint } from "@/constants/theme";
import { SCORE } from "@/constants/wording/score";
import { useColors } from "@/hooks/use-theme";

const RING = { cx: 38, cy: 38, r: 34, strokeWidth: 7, fill: "none" };
const LENGTH = 2 * Math.PI * RING.r;

/** Points, and the level in a ring that fills towards the next one. It stands on the brand colour. */
export function ScoreSummary({ score }: { score: number }): ReactNode {
  const { onBrand } = useColors();
  const { level, fraction, pointsToNext } = levelProgress(score);
  return (
    <Row fill gap={14}>
      <View accessible role="img" aria-label={SCORE.level(level)} style={styles.ring}>
        <Svg width={76} height={76} style={styles.fromTop}>
          <Circle {...RING} stroke={tint(onBrand, 0.16)} />
          {fraction > 0 && (
            <Circle
              {...RING}
              stroke={onBrand}
              strokeLinecap="round"
              strokeDasharray={[LENGTH * fraction, LENGTH]}
            />
          )}
        </Svg>
        <Text variant="caption" color="onBrand" allowFontScaling={false} style={styles.word}>
          {SCORE.levelWord}
        </Text>
        <Text variant="title" color="onBrand" allowFontScaling={false} style={styles.level}>
          {level}
        </Text>
      </View>
      <Column fill gap={0}>
        <Text variant="title" color="onBrand">
          {SCORE.points(score)}
        </Text>
        <Text variant="small" color="onBrand">
          {SCORE.toNextLevel(pointsToNext, level)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { width: 76, height: 76, alignItems: "center", justifyContent: "center" },
  fromTop: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  word: { fontSize: 11, lineHeight: 13 },
  level: { fontSize: 24, lineHeight: 27 },
});
