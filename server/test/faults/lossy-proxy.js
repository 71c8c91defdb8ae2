import { once } from "node:events";
import { createServer, request as httpRequest } from "node:http";
import { pipeline } from "node:stream";

/**
 * A bad connection to `server.url`, on loopback: whenever `shouldDrop()` says so, the server does the work and its
 * reply is lost. Resolves to `{url, dropped, close()}`.
 */
export async function startLossyProxy(server, shouldDrop) {
  const listener = createServer((request, response) => {
    const hangUp = () => response.destroy();
    const { method, headers } = request;
    const forwarded = httpRequest(server.url + request.url, { method, headers }, (reply) => {
      if (shouldDrop()) {
        proxy.dropped++;
        reply.destroy();
        hangUp();
      } else {
        pipeline(reply, response.writeHead(reply.statusCode, reply.headers), () => {});
      }
    });
    request.pipe(forwarded.on("error", hangUp));
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");

  const proxy = {
    url: `http://127.0.0.1:${listener.address().port}`,
    dropped: 0,
    close: () => listener.close().closeAllConnections(),
  };
  return proxy;
}
