/** Townmend's mark: a map pin with a stitched seam. */
export const MARK = {
  viewBox: "0 0 64 64",
  pin: "M32 3C19.3 3 9 13.1 9 25.6c0 14.6 15.4 29.6 20.9 34.5a3.2 3.2 0 0 0 4.2 0C39.6 55.2 55 40.2 55 25.6 55 13.1 44.7 3 32 3Z",
  seam: "M18.5 33.5 45.5 18.5M21.5 24.8l6 10.8M29 20.6l6 10.8M36.5 16.4l6 10.8",
  seamWidth: 3.2,
};
