import type { FastifyRequest } from "fastify";
import ipaddr from "ipaddr.js";

/** Some proxies forward an address with its port: 192.0.2.1:5000 or [2001:db8::1]:5000. */
const WITH_PORT = /^(?:\[(.+)\]|([\d.]+)):\d+$/;

/** What a limit per client counts by. One IPv6 connection can choose any address of its /64. */
export function clientAddress(request: FastifyRequest): string {
  const ip = request.ip.replace(WITH_PORT, "$1$2");
  if (!ipaddr.isValid(ip)) return "unknown";
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}
