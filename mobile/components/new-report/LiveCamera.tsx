import { StatusBar } from "expo-status-bar";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useGo } from "@/app/navigation/routes";
import { IconButton } from "@/components/ui/Button";
import { Column } from "@/components/ui/Layout";
import { Spinner } from "@/components/ui/Spinner";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SIZE, tint } from "@/constants/theme";
import { COMMON } from "@/constants/wording/common";
import { CAPTURE } from "@/constants/wording/new-report";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useNewReport } from "@/hooks/use-new-report";
import { useParts } from "@/hooks/use-parts";
import { useTakePhoto } from "@/hooks/use-take-photo";
import { themed } from "@/hooks/use-theme";
import type { Shutter } from "@/services/device";

export function LiveCamera({ onBroken }: { onBroken: () => void }): ReactNode {
  const styles = useStyles();
  const go = useGo();
  const { Viewfinder } = useParts().camera;
  const { search } = useNewReport().locator;
  const taking = useTakePhoto();
  useAnnouncement(taking.isError ? CAPTURE.shutterFailed : undefined);
  const [shutter, setShutter] = useState<Shutter>();
  const onReady = useCallback((ready: Shutter) => setShutter(() => ready), []);
  const canShoot = shutter !== undefined && !taking.isPending;

  // Only now, because a phone shows one permission question at a time and the camera's came first.
  useEffect(search, [search]);

  return (
    <View role="main" aria-label={CAPTURE.title} style={styles.screen}>
      <StatusBar style="light" />
      <Viewfinder onReady={onReady} onError={onBroken} />
      <SafeAreaView style={styles.controls}>
        <View style={styles.close}>
          <IconButton look="raised" icon="close" label={COMMON.close} onPress={() => go.goBack()} />
        </View>
        <Column gap={18} style={styles.bottom}>
          <View style={styles.hint}>
            <Text role="status" variant="label" color="onDarkroom" centred>
              {taking.isError ? CAPTURE.shutterFailed : CAPTURE.hint}
            </Text>
          </View>
          <Touchable
            label={CAPTURE.shutter}
            disabled={!canShoot}
            style={styles.ring}
            onPress={() =>
              shutter && taking.mutate(shutter, { onSuccess: () => go.navigate("Enhance") })
            }
          >
            {canShoot ? <View style={styles.shutter} /> : <Spinner />}
          </Touchable>
        </Column>
      </SafeAreaView>
    </View>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.darkroom },
  controls: { flex: 1, justifyContent: "space-between", padding: SIZE.pagePadding },
  close: { alignSelf: "flex-start" },
  bottom: { alignItems: "center", paddingBottom: 12 },
  hint: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.hero,
    backgroundColor: tint(colors.darkroom, 0.75),
  },
  ring: {
    width: 80,
    height: 80,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: colors.onDarkroom,
    backgroundColor: tint(colors.darkroom, 0.4),
  },
  shutter: { width: 62, height: 62, borderRadius: RADIUS.pill, backgroundColor: colors.brand },
}));
