import { useEffect, type ReactNode } from "react";
import { CategoriesScreen } from "@/app/CategoriesScreen";
import { NewReportFlow } from "@/app/new-report/NewReportFlow";
import { OutboxScope } from "@/app/OutboxScope";
import { ReportDetailScreen } from "@/app/ReportDetailScreen";
import { ScoreScreen } from "@/app/ScoreScreen";
import { SuggestionsScreen } from "@/app/SuggestionsScreen";
import { REFRESH_MS } from "@/constants/config";
import { CATEGORIES, SUGGESTIONS } from "@/constants/wording/categories";
import { REPORT } from "@/constants/wording/report";
import { SCORE } from "@/constants/wording/score";
import { useUser } from "@/hooks/use-user";
import { keepAppForOffline } from "@/services/offline-shell";
import { beginSession, setDestination, type Identity } from "@/stores/session";
import { Stack } from "./routes";
import { CitizenTabs, StaffTabs } from "./Tabs";

export default function SignedInScreens({
  identity: { token, userId, role },
}: {
  identity: Identity;
}): ReactNode {
  const user = useUser(REFRESH_MS.lists);
  const current = user.isFetchedAfterMount && user.isSuccess ? user.data : undefined;

  useEffect(() => {
    setDestination(undefined);
    keepAppForOffline();
  }, []);

  // The operator may add or remove staff while they are signed in.
  useEffect(() => {
    if (current && current.role !== role) void beginSession({ token, user: current });
  }, [current, role, token]);

  return (
    <OutboxScope userId={userId}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={role === "staff" ? StaffTabs : CitizenTabs} />
        <Stack.Screen
          name="ReportDetail"
          component={ReportDetailScreen}
          options={{ title: REPORT.title }}
        />
        {role === "staff" ? (
          <>
            <Stack.Screen
              name="Categories"
              component={CategoriesScreen}
              options={{ title: CATEGORIES.title }}
            />
            <Stack.Screen
              name="Suggestions"
              component={SuggestionsScreen}
              options={{ title: SUGGESTIONS.title }}
            />
          </>
        ) : (
          <>
            <Stack.Screen name="NewReport" component={NewReportFlow} />
            <Stack.Screen name="Score" component={ScoreScreen} options={{ title: SCORE.title }} />
          </>
        )}
      </Stack.Navigator>
    </OutboxScope>
  );
}
