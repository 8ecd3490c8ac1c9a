import { NEW_DRAFT, NEW_REPORT_PATH } from "@/app/navigation/links";
import { useGo } from "@/app/navigation/routes";
import { setDestination, useSession } from "@/stores/session";

/** Opens Capture. A visitor signs in first, and then goes on to it. */
export function useStartReport(): () => void {
  const go = useGo();
  return () => {
    if (useSession.getState().identity) {
      go.navigate("NewReport", { draftId: NEW_DRAFT, screen: "Capture" });
    } else {
      setDestination(NEW_REPORT_PATH);
      go.push("Welcome");
    }
  };
}
