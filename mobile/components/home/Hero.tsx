import { levelProgress, type User } from "@townmend/core";
import type { ReactNode } from "react";
import { useGo } from "@/app/navigation/routes";
import { ScoreSummary } from "@/components/score/ScoreSummary";
import { Button } from "@/components/ui/Button";
import { BrandCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { Touchable } from "@/components/ui/Touchable";
import { HOME } from "@/constants/wording/home";
import { SCORE } from "@/constants/wording/score";
import { useStartReport } from "@/hooks/use-start-report";

/** The accessible name contains the visible text in order, which voice control requires. */
function formatScoreLabel(score: number): string {
  const { level, pointsToNext } = levelProgress(score);
  const visibleText = [
    SCORE.level(level),
    SCORE.points(score),
    SCORE.toNextLevel(pointsToNext, level),
  ];
  return `${SCORE.title}: ${visibleText.join(", ")}`;
}

export function Hero({ user }: { user: User | undefined }): ReactNode {
  const go = useGo();
  return (
    <BrandCard>
      {user && (
        <Touchable label={formatScoreLabel(user.score)} onPress={() => go.navigate("Score")}>
          <Row>
            <ScoreSummary score={user.score} />
            <Icon name="chevron-right" color="onBrand" size={26} />
          </Row>
        </Touchable>
      )}
      <Button color="onBrand" icon="add-a-photo" label={HOME.report} onPress={useStartReport()} />
    </BrandCard>
  );
}
