import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState, type ComponentType, type ReactNode } from "react";
import { useGo, type ScreenProps, type StepRoutes } from "@/app/navigation/routes";
import { ReportGone } from "@/components/report/ReportLoader";
import { ScreenFrame } from "@/components/ui/Screen";
import { CAPTURE, CATEGORY, ENHANCE, REVIEW } from "@/constants/wording/new-report";
import { NewReportContext, useNewReport, useNewReportState } from "@/hooks/use-new-report";
import { useOutbox } from "@/hooks/use-outbox";
import type { Draft } from "@/storage/draft";
import { newId } from "@/utils/new-id";
import { CaptureScreen } from "./CaptureScreen";
import { CategoryScreen } from "./CategoryScreen";
import { EnhanceScreen } from "./EnhanceScreen";
import { ReviewScreen } from "./ReviewScreen";

const Steps = createNativeStackNavigator<StepRoutes>();

/** A step after the photo. It keeps showing the draft while that is sent and the screen slides away. */
function DraftStep({ screen: StepScreen }: { screen: ComponentType<{ draft: Draft }> }): ReactNode {
  const go = useGo();
  const { draft } = useNewReport();
  const [shown, setShown] = useState(draft);
  if (draft && draft !== shown) setShown(draft);

  if (shown) return <StepScreen draft={shown} />;
  return (
    <ScreenFrame>
      <ReportGone onBack={() => go.popTo("Tabs")} />
    </ScreenFrame>
  );
}

export function NewReportFlow({ route }: ScreenProps<"NewReport">): ReactNode {
  const go = useGo();
  const { drafts } = useOutbox();
  const { draftId } = route.params;
  // An address from the history may hold a sent report's id, which must never be used again.
  const [id] = useState(() => drafts.find(draftId)?.id ?? newId());
  useEffect(() => {
    if (draftId !== id) go.setParams({ draftId: id });
  }, [draftId, id, go]);

  const newReport = useNewReportState(id);

  // The system's back button or gesture focuses an earlier step while the upload is running.
  function exitIfSubmitted(): void {
    if (newReport.isSubmitted) go.popTo("Tabs");
  }

  return (
    <NewReportContext value={newReport}>
      <Steps.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={{ focus: exitIfSubmitted }}
      >
        <Steps.Screen name="Capture" component={CaptureScreen} options={{ title: CAPTURE.title }} />
        <Steps.Screen name="Enhance" options={{ title: ENHANCE.title }}>
          {() => <DraftStep screen={EnhanceScreen} />}
        </Steps.Screen>
        <Steps.Screen name="Category" options={{ title: CATEGORY.title }}>
          {() => <DraftStep screen={CategoryScreen} />}
        </Steps.Screen>
        <Steps.Screen name="Review" options={{ title: REVIEW.title }}>
          {() => <DraftStep screen={ReviewScreen} />}
        </Steps.Screen>
      </Steps.Navigator>
    </NewReportContext>
  );
}
