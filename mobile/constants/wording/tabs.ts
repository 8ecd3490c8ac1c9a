export const TABS = {
  Home: "Home",
  MyReports: "My Reports",
  Capture: "Capture",
  Portal: "Portal",
  Profile: "Profile",
  Queue: "Queue",
  Dashboard: "Dashboard",
  withUnread: (tab: string, unread: number): string => `${tab}, ${unread} unread`,
};
