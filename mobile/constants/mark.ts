/** Townmend's mark: a map pin with a sticking plaster. The pictures in assets/ show the same. */
export const MARK = {
  viewBox: "0 0 64 64",
  pin: "M32 3C19.3 3 9 13.1 9 25.6c0 14.6 15.4 29.6 20.9 34.5a3.2 3.2 0 0 0 4.2 0C39.6 55.2 55 40.2 55 25.6 55 13.1 44.7 3 32 3Z",
  /** Drawn level around the origin: the two ends, then the pad between them. */
  plaster:
    "M-8-7h-4a6 6 0 0 0-6 6v2a6 6 0 0 0 6 6h4ZM8-7h4a6 6 0 0 1 6 6v2a6 6 0 0 1-6 6h-4ZM-6.4-7h12.8v14h-12.8Z",
  /** Lines of almost no length, whose round ends are the holes in the pad. */
  holes: "M-2.6-2.6h.01M2.6-2.6h.01M-2.6 2.6h.01M2.6 2.6h.01",
  holeWidth: 2.6,
  placing: "translate(32 26) rotate(-40)",
};
