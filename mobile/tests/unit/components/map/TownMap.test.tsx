import { useIsFocused } from "@react-navigation/native";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { offsetPoint } from "@townmend/core";
import { Platform } from "react-native";
import MapView, { Circle, Marker, Polygon } from "react-native-maps";
import { TownMap } from "@/components/map/TownMap";
import { HttpContext } from "@/hooks/use-parts";
import {
  animateCamera,
  emitMapEvent,
  getMapView,
  hideCallout,
  layOutMap,
  loadMap,
  moveMap,
} from "@/tests/support/native-map";

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }));
jest.useFakeTimers();

const centre = { lat: 52.29, lng: -3.7 };
const coordinate = { latitude: 52.29, longitude: -3.7 };
const pin = { ...centre, accuracyM: 30 };
// prettier-ignore
const OUTER_RING = [[-4, 52], [-3, 52], [-3, 53], [-4, 52]];
// prettier-ignore
const HOLE = [[-3.2, 52.1], [-3.1, 52.1], [-3.1, 52.2], [-3.2, 52.1]];

const fetchTowns = async () => ({
  items: [{ id: "town", boundary: { coordinates: [[OUTER_RING, HOLE]] } }],
});
const createMarker = (label) => ({ ...centre, key: label, label, count: 3, onPress: jest.fn() });
const getMarker = () => screen.UNSAFE_getByType(Marker);
const getFeatures = () =>
  getMapView().findAll(({ type }) => [Circle, Marker, Polygon].includes(type));

/** Returns a function that renders the map again with changed props. */
function renderMap(props) {
  const client = new QueryClient();
  const createElement = (changedProps) => (
    <HttpContext value={fetchTowns}>
      <QueryClientProvider client={client}>
        <TownMap label="Map" focus={{ centre, zoom: 17 }} {...props} {...changedProps} />
      </QueryClientProvider>
    </HttpContext>
  );
  render(createElement());
  return (changedProps) => screen.rerender(createElement(changedProps));
}

async function renderLoadedMap(props) {
  const setProps = renderMap(props);
  await loadMap();
  await waitFor(() => screen.UNSAFE_getByType(Polygon));
  return setProps;
}

beforeEach(() => useIsFocused.mockReturnValue(true));

it("opens Google's map at the focus", async () => {
  await renderLoadedMap();
  expect(getMapView().props).toMatchObject({
    provider: "google",
    initialCamera: { center: coordinate, zoom: 17 },
  });
  expect(animateCamera).not.toHaveBeenCalled();
});

it("sets its padding only once it is ready", async () => {
  renderMap({ inset: 60 });
  await layOutMap();
  expect(getMapView().props.mapPadding).toBeUndefined();
  await loadMap();
  expect(getMapView().props.mapPadding).toMatchObject({ top: 60, bottom: 60 });
});

it("draws the municipalities with their holes", async () => {
  await renderLoadedMap();
  const { coordinates, holes } = screen.UNSAFE_getByType(Polygon).props;
  expect(coordinates[0]).toEqual({ latitude: 52, longitude: -4 });
  expect(holes[0][0]).toEqual({ latitude: 52.1, longitude: -3.2 });
});

it.each([
  ["a full-screen map", {}, true],
  ["a pin picker in a page", { inPage: true, onMovePin: jest.fn() }, true],
  ["a read-only map in a page", { inPage: true }, false],
])("sets scrollEnabled for %s", async (_, props, expected) => {
  await renderLoadedMap(props);
  expect(getMapView().props.scrollEnabled).toBe(expected);
});

describe("camera", () => {
  it("reports a viewport across longitude 180 with west > east", async () => {
    const onViewChange = jest.fn();
    await renderLoadedMap({ onViewChange });
    await moveMap({ center: { latitude: -17, longitude: 179.99 }, zoom: 10 });

    const [west, , east] = onViewChange.mock.lastCall[0].bbox;
    expect([west, east]).toEqual([expect.closeTo(179.75), expect.closeTo(-179.77)]);
  });

  it("stays where the user moved it while the focus is equal", async () => {
    const setProps = await renderLoadedMap();
    await moveMap({ center: coordinate, zoom: 10 });
    setProps({ focus: { centre: { ...centre }, zoom: 17 } });
    expect(animateCamera).not.toHaveBeenCalled();
  });

  it("moves to a new focus", async () => {
    const setProps = await renderLoadedMap();
    setProps({ focus: { centre, zoom: 12 } });
    expect(animateCamera.mock.calls).toMatchObject([[{ center: coordinate, zoom: 12 }]]);
  });

  it("follows the pin only when it leaves the viewport", async () => {
    const setProps = await renderLoadedMap({ pin });
    setProps({ pin: { ...pin, ...offsetPoint(centre, 0, 20) } });
    expect(animateCamera).not.toHaveBeenCalled();

    const distantPin = { ...pin, ...offsetPoint(centre, 0, 500) };
    setProps({ pin: distantPin });
    expect(animateCamera.mock.calls).toMatchObject([[{ center: { longitude: distantPin.lng } }]]);
  });
});

describe("pin", () => {
  it("shows its accuracy as a circle", async () => {
    await renderLoadedMap({ pin });
    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ center: coordinate, radius: 30 });
  });

  it.each(["onPress", "onPoiClick"])("moves on %s", async (handlerName) => {
    const onMovePin = jest.fn();
    await renderLoadedMap({ onMovePin });
    await emitMapEvent(handlerName, { coordinate });
    expect(onMovePin.mock.calls).toEqual([[centre]]);
  });

  it("moves when dragged", async () => {
    const onMovePin = jest.fn();
    await renderLoadedMap({ pin, onMovePin });
    expect(getMarker().props.draggable).toBe(true);
    fireEvent(getMarker(), "dragEnd", { nativeEvent: { coordinate } });
    expect(onMovePin.mock.calls).toEqual([[centre]]);
  });
});

describe("marker", () => {
  it("has a title for screen readers, whose callout a press does not leave open", async () => {
    await renderLoadedMap({ markers: [createMarker("3 reports")] });
    expect(getMarker().props.title).toBe("3 reports");
    fireEvent.press(getMarker());
    expect(hideCallout).toHaveBeenCalledTimes(1);
  });

  it("tracks view changes only after its appearance has changed", async () => {
    const marker = createMarker("cluster");
    const setProps = await renderLoadedMap({ markers: [marker] });
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(getMarker().props.tracksViewChanges).toBe(false);

    setProps({ markers: [{ ...marker, count: 4 }] });
    expect(getMarker().props.tracksViewChanges).toBe(true);
  });
});

describe("the native feature list", () => {
  it("gets outlines that load after the pin appended", async () => {
    await renderLoadedMap({ pin });
    expect(getFeatures().map(({ type }) => type)).toEqual([Circle, Marker, Polygon]);
  });

  it("keeps the order of retained markers, and gets new ones appended", async () => {
    const setProps = await renderLoadedMap({ markers: ["a", "b", "c"].map(createMarker) });
    setProps({ markers: ["d", "c", "a"].map(createMarker) });
    const titles = screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.title);
    expect(titles).toEqual(["a", "c", "d"]);
  });

  it("is not reordered by zIndex", async () => {
    await renderLoadedMap({ pin, markers: [{ ...createMarker("a"), selected: true }] });
    expect(getFeatures().map(({ props }) => props.zIndex)).toEqual(Array(4).fill(undefined));
  });

  it("is discarded on Android while the screen is unfocused", async () => {
    const setProps = await renderLoadedMap();
    useIsFocused.mockReturnValue(false);
    setProps({});
    expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === "android" ? 0 : 1);

    useIsFocused.mockReturnValue(true);
    setProps({});
    expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(1);
  });
});
