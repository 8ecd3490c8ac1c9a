import { once } from "node:events";
import { connect, createServer } from "node:net";

/** The network between the servers and one of the test's services, which can be made to fail. */
export async function openLink(service) {
  const sockets = new Set();
  let state = "up";

  function track(socket) {
    sockets.add(socket);
    return socket.on("error", () => {}).on("close", () => sockets.delete(socket));
  }

  function carry(from, to) {
    from.on("data", (chunk) => state === "up" && to.write(chunk));
    from.on("close", () => state === "up" && to.end());
  }

  const relay = createServer({ noDelay: true }, (client) => {
    track(client);
    if (state === "down") client.destroy();
    if (state !== "up") return;
    const server = track(connect({ ...service, noDelay: true }));
    carry(client, server);
    carry(server, client);
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");

  function resetAs(next) {
    state = next;
    for (const socket of sockets) socket.destroy();
  }

  return {
    host: `127.0.0.1:${relay.address().port}`,
    /** Breaks every connection, and each new one. */
    cut: () => resetAs("down"),
    /** Keeps connections open but carries nothing. */
    silence: () => void (state = "silent"),
    mend: () => resetAs("up"),
    close() {
      resetAs("down");
      relay.close();
    },
  };
}
