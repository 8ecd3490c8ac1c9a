import type { UploadedPhoto } from "@townmend/core";
import { TIMEOUT_MS } from "@/constants/config";
import type { Http } from "./http";

/** Aborts through `controller` if the upload stalls. A slow one that keeps moving may take its time. */
export async function uploadPhoto(
  http: Http,
  photo: Blob,
  controller: AbortController,
  onProgress: (fraction: number) => void,
): Promise<UploadedPhoto> {
  const data = new FormData();
  data.append("photo", photo);

  const abortLater = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), TIMEOUT_MS.stalledUpload);
  let watchdog: ReturnType<typeof setTimeout> | undefined = abortLater();
  try {
    return await http("POST", "/media", {
      data,
      headers: { "Content-Type": "multipart/form-data" },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        // Progress is reported with a delay, so the last report may come after the reply.
        if (watchdog === undefined) return;
        clearTimeout(watchdog);
        watchdog = abortLater();
        onProgress(progress);
      },
    });
  } finally {
    clearTimeout(watchdog);
    watchdog = undefined;
  }
}
