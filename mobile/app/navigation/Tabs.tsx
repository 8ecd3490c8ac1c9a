import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { enableScreens } from "react-native-screens";
import { DashboardScreen } from "@/app/tabs/DashboardScreen";
import { HomeScreen } from "@/app/tabs/HomeScreen";
import { MyReportsScreen } from "@/app/tabs/MyReportsScreen";
import { PortalScreen } from "@/app/tabs/PortalScreen";
import { ProfileScreen } from "@/app/tabs/ProfileScreen";
import { QueueScreen } from "@/app/tabs/QueueScreen";
import type { IconName } from "@/components/ui/Icon";
import { TAB_BAR_COVER, TabBar, type TabItem } from "@/components/ui/TabBar";
import { TABS } from "@/constants/wording/tabs";
import { useOfferedCategories } from "@/hooks/use-categories";
import { TabBarCover, useIsWide } from "@/hooks/use-layout";
import { usePushMessages } from "@/hooks/use-push";
import { useStartReport } from "@/hooks/use-start-report";
import { useUser } from "@/hooks/use-user";
import type { TabRoutes } from "./routes";

// In browsers too, which takes the tabs that are not showing out of the keyboard's way.
enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: "home",
  MyReports: "assignment",
  Portal: "map",
  Profile: "person",
  Queue: "inbox",
  Dashboard: "bar-chart",
};

interface Props {
  unread?: number;
  /** A button in the middle of the bar that is no tab of its own. */
  middle?: TabItem;
  children: ReactNode;
}

function Tabs({ unread, middle, children }: Props): ReactNode {
  const isWide = useIsWide();
  return (
    <TabBarCover value={isWide ? 0 : TAB_BAR_COVER}>
      <Tab.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          title: TABS[route.name],
          tabBarPosition: isWide ? "left" : "bottom",
        })}
        tabBar={({ state, navigation }) => {
          const items = state.routes.map(({ name, params }, index): TabItem => ({
            label: TABS[name as keyof TabRoutes],
            icon: ICONS[name as keyof TabRoutes],
            selected: index === state.index,
            unread: name === "MyReports" ? unread : 0,
            onPress: () => navigation.navigate(name, params),
          }));
          if (middle) items.splice(items.length / 2, 0, middle);
          return <TabBar items={items} vertical={isWide} />;
        }}
      >
        {children}
        <Tab.Screen name="Portal" component={PortalScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
    </TabBarCover>
  );
}

export function CitizenTabs(): ReactNode {
  const user = useUser().data;
  const startReport = useStartReport();
  usePushMessages();
  // Fetched now, so that a first report can be made offline.
  useOfferedCategories(undefined);
  return (
    <Tabs
      unread={user && user.unreadMessages + user.unreadUpdates}
      middle={{ label: TABS.Capture, icon: "add-a-photo", selected: false, onPress: startReport }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="MyReports" component={MyReportsScreen} />
    </Tabs>
  );
}

export function StaffTabs(): ReactNode {
  return (
    <Tabs>
      <Tab.Screen name="Queue" component={QueueScreen} />
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
    </Tabs>
  );
}
