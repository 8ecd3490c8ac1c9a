import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { lazy, Suspense, useState, type ReactNode } from "react";
import { Spinner } from "@/components/ui/Spinner";
import { COMMON } from "@/constants/wording/common";
import { useColors, useScheme } from "@/hooks/use-theme";
import { useSession, type Identity } from "@/stores/session";
import { createLinkingOptions, getStateForPath, markLaunchUrlHandled, WELCOME_PATH } from "./links";
import { VisitorScreens } from "./VisitorScreens";

// A separate download in browsers, which a visitor to the portal never waits for.
const SignedInScreens = lazy(() => import("./SignedInScreens"));

export function Navigation({ identity }: { identity: Identity | undefined }): ReactNode {
  const colors = useColors();
  const dark = useScheme() === "dark";
  const [{ linking, initialState }] = useState(() => {
    const { destination, ending } = useSession.getState();
    const start = identity ? destination : ending && WELCOME_PATH;
    return {
      linking: createLinkingOptions(identity?.role),
      initialState: start ? getStateForPath(start, identity?.role) : undefined,
    };
  });

  return (
    <Suspense fallback={<Spinner />}>
      <NavigationContainer
        linking={linking}
        initialState={initialState}
        onReady={markLaunchUrlHandled}
        theme={{
          ...DefaultTheme,
          dark,
          colors: { ...DefaultTheme.colors, background: colors.page },
        }}
        documentTitle={{
          formatter: (options) => [options?.title, COMMON.appName].filter(Boolean).join(" · "),
        }}
      >
        {identity ? <SignedInScreens identity={identity} /> : <VisitorScreens />}
      </NavigationContainer>
    </Suspense>
  );
}
