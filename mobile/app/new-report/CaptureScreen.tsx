import { useIsFocused } from "@react-navigation/native";
import { openSettings } from "expo-linking";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { useGo } from "@/app/navigation/routes";
import { LiveCamera } from "@/components/new-report/LiveCamera";
import { Banner } from "@/components/ui/Banner";
import { Screen } from "@/components/ui/Screen";
import { Spinner } from "@/components/ui/Spinner";
import { StateMessage } from "@/components/ui/StateMessage";
import { COMMON } from "@/constants/wording/common";
import { CAPTURE } from "@/constants/wording/new-report";
import { useCameraAccess } from "@/hooks/use-camera-access";

export function CaptureScreen(): ReactNode {
  const go = useGo();
  const focused = useIsFocused();
  const { access, ask, reportBroken } = useCameraAccess();
  const [showsHelp, setShowsHelp] = useState(false);
  const retry = { label: COMMON.retry, onPress: ask };
  const settings = {
    label: CAPTURE.openSettings,
    onPress: () => (Platform.OS === "web" ? setShowsHelp(true) : void openSettings()),
  };

  // Leaving the screen switches the camera off.
  if (access === "granted") return focused && <LiveCamera onBroken={reportBroken} />;
  return (
    <Screen title={CAPTURE.title} onBack={() => go.goBack()}>
      {access === undefined && <Spinner />}
      {access === "missing" && (
        <StateMessage
          icon="videocam-off"
          title={CAPTURE.missingTitle}
          hint={CAPTURE.missing}
          action={retry}
        />
      )}
      {access === "denied" && (
        <StateMessage
          icon="no-photography"
          title={CAPTURE.deniedTitle}
          hint={CAPTURE.denied}
          action={settings}
        >
          {showsHelp && <Banner tone="info" text={CAPTURE.browserSettings} actions={[retry]} />}
        </StateMessage>
      )}
    </Screen>
  );
}
