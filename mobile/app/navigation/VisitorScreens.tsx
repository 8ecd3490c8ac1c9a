import type { ReactNode } from "react";
import { PortalScreen } from "@/app/tabs/PortalScreen";
import { WelcomeScreen } from "@/app/WelcomeScreen";
import { PORTAL } from "@/constants/wording/portal";
import { WELCOME } from "@/constants/wording/welcome";
import { Stack } from "./routes";

export function VisitorScreens(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ title: WELCOME.title }} />
      <Stack.Screen name="Portal" component={PortalScreen} options={{ title: PORTAL.title }} />
    </Stack.Navigator>
  );
}
