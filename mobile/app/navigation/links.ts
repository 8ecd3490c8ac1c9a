import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import type { Role } from "@townmend/core";
import { createURL } from "expo-linking";
import { WEB_APP_PATH } from "@/constants/config";
import { setDestination, useSession } from "@/stores/session";
import type { StackRoutes } from "./routes";

type Paths = LinkingOptions<StackRoutes>["config"];
type State = ReturnType<typeof getStateFromPath>;

/** Stands for the id of a draft that is yet to be made. */
export const NEW_DRAFT = "report";
export const NEW_REPORT_PATH = `${WEB_APP_PATH}/new/${NEW_DRAFT}/capture`;
export const WELCOME_PATH = `${WEB_APP_PATH}/welcome`;

const VISITOR_PATHS: Paths = {
  path: WEB_APP_PATH,
  screens: { Welcome: "welcome", Portal: "portal" },
};

const ACCOUNT_PATHS: Record<Role, Paths> = {
  citizen: {
    path: WEB_APP_PATH,
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: { Home: "home", MyReports: "reports", Portal: "portal", Profile: "profile" },
      },
      NewReport: {
        path: "new/:draftId",
        screens: { Capture: "capture", Enhance: "enhance", Category: "category", Review: "review" },
      },
      ReportDetail: "reports/:id",
      Score: "score",
    },
  },
  staff: {
    path: WEB_APP_PATH,
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: { Queue: "queue", Dashboard: "dashboard", Portal: "portal", Profile: "profile" },
      },
      ReportDetail: "reports/:id",
      Categories: "categories",
      Suggestions: "suggestions",
    },
  },
};

/** The screens at an app path. A visitor who needs an account for it is asked to sign in first. */
export function getStateForPath(path: string, role: Role | undefined): State {
  if (role) return getStateFromPath(path, ACCOUNT_PATHS[role]);
  const publicState = getStateFromPath(path, VISITOR_PATHS);
  if (publicState) return publicState;

  // After a sign-out, `path` is the previous account's URL and must not redirect the next one.
  const hasSignedOut = useSession.getState().ending === "signedOut";
  const accountState = getStateForPath(path, "citizen") ?? getStateForPath(path, "staff");
  if (accountState && !hasSignedOut) setDestination(path);
  return getStateFromPath(WELCOME_PATH, VISITOR_PATHS);
}

let isLaunchUrlHandled = false;

/** A phone returns its launch URL on every call, and each sign-in or sign-out remounts navigation. */
export function markLaunchUrlHandled(): void {
  isLaunchUrlHandled = true;
}

export function createLinkingOptions(role: Role | undefined): LinkingOptions<StackRoutes> {
  return {
    ...(isLaunchUrlHandled && { getInitialURL: () => null }),
    prefixes: [createURL("/")],
    config: role ? ACCOUNT_PATHS[role] : VISITOR_PATHS,
    getStateFromPath: (path) => getStateForPath(path, role),
  };
}
