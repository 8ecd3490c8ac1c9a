import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_800ExtraBold } from "@expo-google-fonts/figtree/800ExtraBold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { MaterialIcons } from "@/constants/icon-set";
import { FONT } from "@/constants/theme";
import { PartsContext, type AppParts } from "@/hooks/use-parts";
import { useColors } from "@/hooks/use-theme";
import { followConnectivity } from "@/services/connectivity";
import { restoreSession, useSession } from "@/stores/session";
import { AccountScope } from "./AccountScope";
import { CrashGuard } from "./CrashGuard";
import { Navigation } from "./navigation/Navigation";

const FONTS = {
  [FONT.regular]: Figtree_400Regular,
  [FONT.semibold]: Figtree_600SemiBold,
  [FONT.extraBold]: Figtree_800ExtraBold,
  ...MaterialIcons.font,
};

void SplashScreen.preventAutoHideAsync();
void restoreSession();
followConnectivity();

export function App(parts: AppParts): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const identity = useSession((session) => session.identity);
  const ready = useSession((session) => session.restored) && (fontsLoaded || fontError !== null);
  const { page } = useColors();

  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <PartsContext value={parts}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <CrashGuard>
          <AccountScope key={identity && identity.token + identity.role} identity={identity}>
            <Navigation identity={identity} />
          </AccountScope>
        </CrashGuard>
      </SafeAreaProvider>
    </PartsContext>
  );
}
