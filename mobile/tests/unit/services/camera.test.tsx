import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { deviceCamera } from "@/services/camera";

const check = jest.spyOn(Camera, "getCameraPermissionsAsync");
const ask = jest.spyOn(Camera, "requestCameraPermissionsAsync");

it.each([
  { before: true, mayAsk: true, questions: 0, access: "granted" },
  { before: false, mayAsk: false, questions: 0, access: "denied" },
  { before: false, mayAsk: true, answer: true, questions: 1, access: "granted" },
  { before: false, mayAsk: true, answer: false, questions: 1, access: "denied" },
])("finds its access: %j", async ({ before, mayAsk, answer, questions, access }) => {
  check.mockResolvedValue({ granted: before });
  ask.mockResolvedValue({ granted: answer });
  expect(await deviceCamera.access(mayAsk)).toBe(access);
  expect(ask).toHaveBeenCalledTimes(questions);
});

it("takes a camera that cannot be asked about as missing", async () => {
  check.mockRejectedValue(new Error("No permissions module"));
  expect(await deviceCamera.access(true)).toBe("missing");
});

it("hands over a shutter once the camera is ready, which rejects after it has closed", async () => {
  jest.spyOn(CameraView.prototype, "takePictureAsync").mockResolvedValue({ uri: "file:///1.jpg" });
  const onReady = jest.fn();
  render(<deviceCamera.Viewfinder onReady={onReady} />);
  expect(onReady).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(CameraView), "cameraReady");
  const [shutter] = onReady.mock.lastCall;
  expect(await shutter()).toBe("file:///1.jpg");

  screen.unmount();
  await expect(shutter()).rejects.toThrow("closed");
});

it("tells of a camera that does not start", () => {
  const onError = jest.fn();
  render(<deviceCamera.Viewfinder onError={onError} />);
  fireEvent(screen.UNSAFE_getByType(CameraView), "mountError", { message: "In use" });
  expect(onError).toHaveBeenCalledTimes(1);
});
