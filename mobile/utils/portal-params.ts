/** The portal's view, filters and open report, as they stand in its address. */
export type PortalParams = Partial<Record<"report", string>>;
