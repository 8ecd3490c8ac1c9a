import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
} from "@react-navigation/native-stack";
import type { PortalParams } from "@/utils/portal-params";
import type { QueueParams } from "@/utils/queue-params";

export type TabRoutes = {
  Home: undefined;
  MyReports: { status?: string } | undefined;
  Portal: PortalParams | undefined;
  Profile: undefined;
  Queue: QueueParams | undefined;
  Dashboard: { period?: string; from?: string; to?: string } | undefined;
};

export type StepRoutes = Record<"Capture" | "Enhance" | "Category" | "Review", undefined>;

export type StackRoutes = {
  Welcome: undefined;
  /** A visitor's portal. Once signed in, it is a tab. */
  Portal: PortalParams | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewReport: { draftId: string } & NavigatorScreenParams<StepRoutes>;
  ReportDetail: { id: string };
  Score: undefined;
  Categories: undefined;
  Suggestions: undefined;
};

type Routes = StackRoutes & TabRoutes & StepRoutes;

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

/** An action that the nearest navigator cannot take passes to the ones around it. */
export function useGo(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}

export const Stack = createNativeStackNavigator<StackRoutes>();
