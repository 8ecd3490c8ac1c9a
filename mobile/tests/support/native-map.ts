import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import MapView, { Marker } from "react-native-maps";
import { TownMap } from "@/components/map/TownMap";

// The methods that call into the native map. The rest of react-native-maps is the real code.
const getCamera = jest.spyOn(MapView.prototype, "getCamera");
export const animateCamera = jest.spyOn(MapView.prototype, "animateCamera").mockImplementation();
export const hideCallout = jest.spyOn(Marker.prototype, "hideCallout").mockImplementation();

export const getMapView = () => screen.UNSAFE_getByType(MapView);

/** Calls an event handler of the native map view. */
export function emitMapEvent(handlerName, nativeEvent = {}) {
  const hostView = getMapView().find(({ type }) => typeof type === "string");
  return act(async () => hostView.props[handlerName]({ nativeEvent }));
}

export async function layOutMap() {
  const townMap = await waitFor(() => screen.UNSAFE_getByType(TownMap));
  const [container] = townMap.children;
  fireEvent(container, "layout", { nativeEvent: { layout: { width: 350, height: 500 } } });
}

/** Lays the rendered map out, and reports it ready at its initial camera. */
export async function loadMap() {
  await layOutMap();
  getCamera.mockResolvedValue(getMapView().props.initialCamera);
  await emitMapEvent("onMapReady");
}

/** Simulates a gesture that ends at `camera`. */
export function moveMap(camera) {
  getCamera.mockResolvedValue(camera);
  return emitMapEvent("onRegionChangeComplete");
}
