import { TIMEOUT_MS } from "@/constants/config";
import { createHttp } from "@/services/http";
import { uploadPhoto } from "@/services/media";
import { photoPart } from "@/services/photo-part";
import { API_URL, mockApi } from "@/tests/support/network";

const PHOTO_URI = "file:///documents/1.jpg";
const onProgress = jest.fn();

describe("through React Native's XMLHttpRequest", () => {
  async function sendPhoto() {
    const requests = mockApi({ "POST /media": { photoKey: "key" } });
    const http = createHttp(API_URL, "token");
    await uploadPhoto(http, await photoPart(PHOTO_URI), new AbortController(), onProgress);
    return requests[0];
  }

  it("passes the file by URI, as a multipart field with the content type that Android requires", async () => {
    const { body } = await sendPhoto();
    const headers = {
      "content-disposition": 'form-data; name="photo"; filename="photo.jpg"',
      "content-type": "image/jpeg",
    };
    expect(body).toMatchObject([{ uri: PHOTO_URI, headers }]);
  });

  it("leaves the request's content type to the native module, which adds the boundary", async () => {
    expect((await sendPhoto()).headers).not.toHaveProperty("content-type");
  });

  it("sends the bearer token", async () => {
    expect((await sendPhoto()).headers.authorization).toBe("Bearer token");
  });

  it("reports the progress", async () => {
    await sendPhoto();
    expect(onProgress).toHaveBeenCalledWith(0.5);
  });
});

describe("the stall timeout", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function startEndlessUpload() {
    const http = jest.fn(() => new Promise(() => {}));
    const controller = new AbortController();
    uploadPhoto(http, await photoPart(PHOTO_URI), controller, onProgress);
    const [, , { onUploadProgress }] = http.mock.lastCall;
    return { signal: controller.signal, onUploadProgress };
  }

  it("aborts an upload without progress", async () => {
    const { signal } = await startEndlessUpload();
    jest.advanceTimersByTime(TIMEOUT_MS.stalledUpload);
    expect(signal.aborted).toBe(true);
  });

  it("restarts on progress", async () => {
    const { signal, onUploadProgress } = await startEndlessUpload();
    jest.advanceTimersByTime(TIMEOUT_MS.stalledUpload - 1);
    onUploadProgress({ progress: 0.1 });
    jest.advanceTimersByTime(TIMEOUT_MS.stalledUpload - 1);
    expect(signal.aborted).toBe(false);
  });
});
