import { expect } from "@playwright/test";

export const getPortalMap = (page) => page.getByRole("group", { name: "Map of public reports" });

/** Locates the portal's markers by accessible name. Without `name`, all of them. */
export const getMarkers = (page, name = /^(?!Zoom )/) =>
  getPortalMap(page).getByRole("button", { name });

/** Locates the town and street labels of the portal's map. */
export const getMapLabels = (page) => getPortalMap(page).locator("svg text");

export const expectMapLabels = (page, expected) =>
  expect.poll(() => getMapLabels(page).allTextContents()).toEqual(expect.arrayContaining(expected));

export const buildPortalPath = ({ lat, lng }, zoom, params = {}) =>
  `portal?${new URLSearchParams({ lat, lng, zoom, ...params })}`;

export const getUrlParams = (page) => Object.fromEntries(new URL(page.url()).searchParams);

export const expectUrlParams = (page, expected) =>
  expect.poll(() => getUrlParams(page)).toMatchObject(expected);

/** Values of `readMapPixel` in the light theme. */
export const PIXELS = { sea: "#C5DDE3FF", land: "#E9E6DDFF", transparent: "#00000000" };

/** Reads the canvas pixel at an offset in pixels from the map's centre, as #RRGGBBAA. */
export function readMapPixel(page, { offsetX = 0, offsetY = 0 } = {}) {
  return getPortalMap(page).evaluate(
    (map, [dx, dy]) => {
      const bounds = map.getBoundingClientRect();
      const x = bounds.x + bounds.width / 2 + dx;
      const y = bounds.y + bounds.height / 2 + dy;
      for (const tile of map.querySelectorAll("canvas")) {
        const { left, top, right, bottom } = tile.getBoundingClientRect();
        if (x < left || x >= right || y < top || y >= bottom) continue;
        const { data } = tile.getContext("2d").getImageData(x - left, y - top, 1, 1);
        const hex = [...data].map((byte) => byte.toString(16).padStart(2, "0")).join("");
        return `#${hex.toUpperCase()}`;
      }
    },
    [offsetX, offsetY],
  );
}
