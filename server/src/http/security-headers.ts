import helmet from "@fastify/helmet";
import type { Api } from "./api";

/** The source of a tile address such as https://{s}.example.org/{z}/{x}/{y}.png. */
function tileSource(template: string, publicUrl: string): string {
  return new URL(template.replace("{s}", "*"), publicUrl).origin;
}

/** Browsers may load from this server and the operator's tile server, and from nowhere else. */
export async function sendSecurityHeaders(
  api: Api,
  publicUrl: string,
  tileUrl?: string,
): Promise<void> {
  const own = ["'self'", "data:", "blob:"];
  await api.register(helmet, {
    strictTransportSecurity: publicUrl.startsWith("https:") && { includeSubDomains: false },
    // Public photos may be shown on a municipality's own site. Others need a bearer token anyway.
    crossOriginResourcePolicy: { policy: "cross-origin" },
    referrerPolicy: { policy: "strict-origin" },
    contentSecurityPolicy: {
      directives: {
        imgSrc: tileUrl ? [...own, tileSource(tileUrl, publicUrl)] : own,
        connectSrc: own,
        fontSrc: own,
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
}
