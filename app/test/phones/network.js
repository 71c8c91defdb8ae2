// Stands between the phones and the real server: it loses what it is told to, and reports each change that got through.
const realFetch = global.fetch;
const never = () => new Promise(() => {});
const lost = () => Promise.reject(new TypeError("Network request failed"));
const tick = () => new Promise(setImmediate);

// Turns of the event loop without a request, after which React and the stores have nothing left to do.
const QUIET_TICKS = 8;

/** Takes the place of `fetch`. `onWrite(phone, id, measurement or null)` hears of each change to a bundle. */
export function createNetwork(serverUrl, onWrite) {
  const links = new Map();
  let lastRequest = Promise.resolve();
  let underWay = 0;

  async function untilAnalysed(id, { headers }) {
    const measurement = await (await realFetch(`${serverUrl}/measurements/${id}`, { headers })).json();
    return measurement.status === "analysing" ? untilAnalysed(id, { headers }) : measurement;
  }

  async function deliver(phone, path, { signal, ...request }) {
    const reply = await realFetch(serverUrl + path, request);
    const text = await reply.text();
    if (reply.ok && isWrite(path, request)) {
      const sent = text ? JSON.parse(text) : null;
      const id = sent?.id ?? path.split("/")[2];
      onWrite(phone, id, sent);
      if (sent?.status === "analysing") onWrite(phone, id, await untilAnalysed(id, request));
    }
    return new Response(text || null, { status: reply.status });
  }

  // One request at a time, so that changes are reported in the order in which the server made them.
  function inOrder(...request) {
    underWay++;
    lastRequest = lastRequest.then(() => deliver(...request)).finally(() => underWay--);
    return lastRequest;
  }

  const isWrite = (path, { method }) => method !== "GET" && path.startsWith("/measurements");

  // What can befall a phone's next change. `send` gives it to the server.
  const MISHAPS = {
    lostRequest: lost,
    lostReply: (send) => send().then(lost),
    lostReplyAndSignal: (send, phone) => send().then(() => (phone.isOffline = true) && lost()),
    lateRequest: (send, phone) => phone.delayed.push(send) && lost(),
    slowReply: (send, phone) =>
      send().then((reply) => new Promise((arrive) => phone.delayed.push(() => arrive(reply)))),
  };

  global.fetch = async (address, request) => {
    const { host, pathname, search } = new URL(address);
    const { phone, life } = links.get(host);
    if (life.hasEnded) return never();
    if (phone.isOffline) return lost();
    const send = () => inOrder(phone, pathname + search, request);
    const mishap = isWrite(pathname, request) && phone.mishaps.shift();
    const reply = await (mishap ? MISHAPS[mishap](send, phone) : send());
    return life.hasEnded ? never() : reply;
  };

  return {
    mishaps: Object.keys(MISHAPS),

    /** The server's address for one run of a phone's app. Once `life.hasEnded`, that run hears nothing more. */
    addressFor(phone, life) {
      const host = `run-${links.size}.test`;
      links.set(host, { phone, life });
      return `http://${host}`;
    },

    async untilQuiet() {
      for (let quiet = 0; quiet < QUIET_TICKS; quiet = underWay > 0 ? 0 : quiet + 1) await lastRequest.then(tick);
    },
  };
}
