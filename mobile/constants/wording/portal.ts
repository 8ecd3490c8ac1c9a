export const PORTAL = { title: "Portal" };
