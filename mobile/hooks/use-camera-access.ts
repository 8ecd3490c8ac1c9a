import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";
import type { CameraAccess } from "@/services/device";
import { useParts } from "./use-parts";

interface CameraPermission {
  /** Undefined until the system has answered. */
  access: CameraAccess | undefined;
  ask: () => void;
  reportBroken: () => void;
}

export function useCameraAccess(): CameraPermission {
  const { camera } = useParts();
  const [access, setAccess] = useState<CameraAccess>();
  const ask = useCallback(() => void camera.access(true).then(setAccess), [camera]);
  const reportBroken = useCallback(() => setAccess("missing"), []);

  useEffect(ask, [ask]);

  // The citizen may come back from the settings with the camera allowed.
  useEffect(() => {
    if (access !== "denied") return;
    const listener = AppState.addEventListener("change", (state) => {
      if (state === "active") void camera.access(false).then(setAccess);
    });
    return () => listener.remove();
  }, [access, camera]);

  return { access, ask, reportBroken };
}
