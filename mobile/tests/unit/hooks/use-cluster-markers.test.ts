import { renderHook } from "@testing-library/react-native";
import { offsetPoint } from "@townmend/core";
import { useClusterMarkers } from "@/hooks/use-cluster-markers";
import { viewportAt } from "@/utils/map-view";

const centre = { lat: 52, lng: 4 };
const goTo = jest.fn();
const onOpen = jest.fn();

function createPoint({ origin = centre, eastM, count }) {
  const key = `${eastM} m east`;
  return { ...offsetPoint(origin, 0, eastM), key, label: key, count };
}

function getMarkers(points, camera) {
  const view = viewportAt(camera, { width: 390, height: 700 });
  return renderHook(() => useClusterMarkers(points, { view, goTo }, onOpen)).result.current;
}

const NEIGHBOURS = [createPoint({ eastM: 0, count: 1250 }), createPoint({ eastM: 200 })];

it("sums the counts of a cluster's points", () => {
  expect(getMarkers(NEIGHBOURS, { centre, zoom: 10.4 })).toMatchObject([
    { count: 1251, label: "1,251 reports" },
  ]);
});

it("zooms in on a pressed cluster until it splits", () => {
  getMarkers(NEIGHBOURS, { centre, zoom: 10 })[0].onPress();
  const [camera] = goTo.mock.lastCall;
  expect(getMarkers(NEIGHBOURS, camera)).toMatchObject(NEIGHBOURS);
});

it("opens a pressed point", () => {
  getMarkers(NEIGHBOURS, { centre, zoom: 16 })[1].onPress();
  expect(onOpen).toHaveBeenCalledWith([NEIGHBOURS[1]]);
});

it("opens all points of a cluster that does not split at the maximum zoom", () => {
  const points = Array.from({ length: 25 }, (_, index) => createPoint({ eastM: index / 25 }));
  getMarkers(points, { centre, zoom: 12 })[0].onPress();
  expect(new Set(onOpen.mock.lastCall[0])).toEqual(new Set(points));
  expect(goTo).not.toHaveBeenCalled();
});

it("returns the points in the viewport, on both sides of longitude 180", () => {
  const origin = { lat: -17, lng: 180 };
  const points = [-2000, 2000, 90_000].map((eastM) => createPoint({ origin, eastM }));
  expect(getMarkers(points, { centre: origin, zoom: 12 })).toMatchObject(points.slice(0, 2));
});
