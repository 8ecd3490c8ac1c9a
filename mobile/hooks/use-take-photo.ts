import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { isTimeZone, TEXT_LIMITS } from "@townmend/core";
import { modelName, osName } from "expo-device";
import type { Shutter } from "@/services/device";
import { shrinkPhoto } from "@/services/enhance/shrink";
import { pinAfterFix } from "@/utils/fixes";
import { newId } from "@/utils/new-id";
import { useNewReport } from "./use-new-report";
import { useOutbox } from "./use-outbox";

const BLANK = {
  category: null,
  suggestion: null,
  note: "",
  isPublic: true,
  address: null,
  photoKey: null,
  delivery: null,
};

function deviceTimeZone(): string {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  // Some phones name a bare offset, such as GMT+01:00, which the server would refuse.
  return timeZone.includes("/") && isTimeZone(timeZone) ? timeZone : "UTC";
}

/** Takes the photo and saves the draft. A retake keeps what was chosen, typed or placed by hand. */
export function useTakePhoto(): UseMutationResult<void, Error, Shutter> {
  const { drafts } = useOutbox();
  const { id, draft, locator } = useNewReport();
  return useMutation({
    async mutationFn(shutter) {
      const capturedAt = new Date().toISOString();
      const original = await drafts.keepPhoto(`${newId()}.jpg`, await shrinkPhoto(await shutter()));
      await drafts.save({
        ...BLANK,
        ...draft,
        id,
        capturedAt,
        original,
        enhanced: null,
        prefersOriginal: false,
        pin: pinAfterFix(
          { pin: draft?.pin?.accuracyM === 0 ? draft.pin : null, capturedAt },
          locator.fix,
          Date.parse(capturedAt),
        ),
        timezone: deviceTimeZone(),
        deviceModel: (modelName ?? osName ?? "").slice(0, TEXT_LIMITS.deviceModel.max),
      });
      if (locator.state !== "deniedOrOff") locator.search();
    },
  });
}
