import type { ReactNode } from "react";
import { useGo } from "@/app/navigation/routes";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Layout";
import { Photo } from "@/components/ui/Photo";
import { Screen } from "@/components/ui/Screen";
import { RADIUS } from "@/constants/theme";
import { ENHANCE } from "@/constants/wording/new-report";
import { useDraftPhoto } from "@/hooks/use-draft-photo";
import { useEnhancement } from "@/hooks/use-enhancement";
import { useNewReport } from "@/hooks/use-new-report";
import { themed } from "@/hooks/use-theme";
import type { Draft } from "@/storage/draft";

export function EnhanceScreen({ draft }: { draft: Draft }): ReactNode {
  const styles = useStyles();
  const go = useGo();
  const { change } = useNewReport();
  const enhancement = useEnhancement(draft);
  const { prefersOriginal } = draft;

  return (
    <Screen
      title={ENHANCE.title}
      subtitle={ENHANCE.step}
      onBack={() => go.goBack()}
      footer={
        <Row wrap>
          <Button
            grow
            look="tinted"
            icon="replay"
            label={ENHANCE.retake}
            onPress={() => go.popTo("Capture")}
          />
          <Button
            grow
            icon="arrow-forward"
            label={ENHANCE.next}
            busy={enhancement === "working" && !prefersOriginal}
            onPress={() =>
              go.navigate((draft.category ?? draft.suggestion) ? "Review" : "Category")
            }
          />
        </Row>
      }
    >
      <Photo
        source={useDraftPhoto(draft)}
        alt={ENHANCE.photo}
        contentFit="contain"
        style={styles.photo}
      />
      {enhancement === "failed" ? (
        <Banner tone="info" text={ENHANCE.failed} />
      ) : (
        <Row style={styles.toggle}>
          <ChipGroup label={ENHANCE.versions}>
            <Chip
              icon="image"
              label={ENHANCE.original}
              selected={prefersOriginal}
              onPress={() => change({ prefersOriginal: true })}
            />
            <Chip
              icon="auto-fix-high"
              label={ENHANCE.enhanced}
              selected={!prefersOriginal}
              onPress={() => change({ prefersOriginal: false })}
            />
          </ChipGroup>
        </Row>
      )}
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  photo: { flex: 1, minHeight: 220, borderRadius: RADIUS.hero, backgroundColor: colors.darkroom },
  toggle: { justifyContent: "center" },
}));
