import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { QUOTAS } from "@townmend/core";
import { apiClient, assertRefused } from "./support/client";
import { sharedInstallation } from "./support/installation";
import { uniqueEmail } from "./support/population";

describe("signing in to the production server", () => {
  const site = sharedInstallation();
  const askCode = (email, headers, who = site.visitor) =>
    who.call("POST", "/auth/code", { email }, headers);

  async function signIn({ origin } = site.server) {
    const [visitor, email] = [apiClient(origin), uniqueEmail()];
    await visitor.ok("POST", "/auth/code", { email });
    const code = site.mail.codeFor(email);
    const session = await visitor.ok("POST", "/auth/session", { email, code });
    return { email, code, token: session.token, citizen: apiClient(origin, session) };
  }

  it("works through real SMTP, and stores neither the code nor the token", async () => {
    const { email, code, token, citizen } = await signIn();
    assert.match(code, /^\d{8}$/);
    assert.equal((await citizen.get("/me")).email, email);

    const [{ dump }] = await site.query`SELECT schema_to_xml('public', true, false, '') AS dump`;
    assert.deepEqual(
      [email, code, token].filter((text) => dump.includes(text)),
      [email],
    );
  });

  it("logs failures without a code, a token, an e-mail address or a place", async () => {
    const server = await site.start();
    const { email, code, token, citizen } = await signIn(server);
    await citizen.get("/geo/reverse?lat=45.12345&lng=10.54321");

    const [bounced, unstorable] = [uniqueEmail(), "unstorable@example.org"];
    site.mail.reject(bounced, `5.7.1 <${bounced.toUpperCase()}>: Relay access denied`);
    assertRefused(await askCode(bounced, {}, citizen), 503, "unavailable", /E-mail/);

    // PostgreSQL's complaint quotes the whole row that failed.
    await site.query`ALTER TABLE users ADD CONSTRAINT fault CHECK (auth_subject !~ '^unst')`;
    await askCode(unstorable, {}, citizen);
    const credentials = { email: unstorable, code: site.mail.codeFor(unstorable) };
    assertRefused(await citizen.call("POST", "/auth/session", credentials), 500, "internal");

    await server.stop();
    const log = server.output.join("\n");
    assert.match(log, /Relay access denied[^]*23514/);
    assert.doesNotMatch(log, /@example\.org/i);
    const secrets = [email, code, credentials.code, token, "45.12345"];
    assert.deepEqual(
      secrets.filter((secret) => log.includes(secret)),
      [],
    );
  });

  it("tells the citizen of an address that takes no mail, and counts the try", async () => {
    const email = uniqueEmail();
    site.mail.reject(email, "5.1.1 No such user");
    for (let tries = 0; tries < QUOTAS.codesPerEmail.count; tries++) {
      assertRefused(await askCode(email), 400, "invalid", /^email: .*spelling/);
    }
    assertRefused(await askCode(email), 429, "rate_limited");
  });

  const askFrom = (address, who) => askCode(uniqueEmail(), { "x-forwarded-for": address }, who);

  async function useUpCodes(addressOf, who) {
    for (let sent = 0; sent < QUOTAS.codesPerClient.count; sent += 20) {
      await Promise.all(
        Array.from({ length: 20 }, (_, n) => askFrom(addressOf(sent + n + 1), who)),
      );
    }
  }

  it("counts all of an IPv6 network as one client", async () => {
    await useUpCodes((n) => `2001:db8:0:7:${n}::1`);
    assertRefused(await askFrom("2001:DB8::7:ffff:0:0:1"), 429, "rate_limited");
    assertRefused(await askFrom("[2001:db8:0:7::2]:4711"), 429, "rate_limited");
    assert.equal((await askFrom("2001:db8:0:8::1")).status, 204);
  });

  it("counts an IPv4 address as one client, however it is written", async () => {
    await useUpCodes((n) => (n % 2 ? `198.51.100.7:${n}` : "::ffff:198.51.100.7"));
    assertRefused(await askFrom("198.51.100.7"), 429, "rate_limited");
    assert.equal((await askFrom("::ffff:198.51.100.8")).status, 204);
  });

  it("believes no forwarded address without TRUST_PROXY", async () => {
    const direct = apiClient((await site.start()).origin);
    await useUpCodes((n) => `203.0.113.${n}`, direct);
    assertRefused(await askFrom("203.0.113.200", direct), 429, "rate_limited");
  });
});
