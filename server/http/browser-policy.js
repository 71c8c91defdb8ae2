import cors from "@fastify/cors";
import helmet from "@fastify/helmet";

const OWN_CONTENT = ["'self'", "blob:", "data:"];

/** Sets the headers that tell browsers what the web app may load, and who may call the API. */
export async function applyBrowserPolicy(app) {
  // The web app can be pointed at another server. No cookie is ever used, so a foreign page gains no one's rights.
  await app.register(cors, { origin: "*", methods: ["GET", "POST", "PUT", "DELETE"], maxAge: 86_400 });
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["*", ...OWN_CONTENT],
        imgSrc: OWN_CONTENT,
        mediaSrc: ["*", ...OWN_CONTENT],
        frameSrc: OWN_CONTENT,
        // The analyser is WebAssembly, in a Worker that starts from the phone's own copy.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", "blob:"],
        objectSrc: ["blob:"],
        // Upgrading would break every page that is served over plain HTTP inside a yard.
        upgradeInsecureRequests: null,
      },
    },
    crossOriginResourcePolicy: { policy: "cross-origin" },
    // Browsers ignore these two on plain HTTP, and complain of them on every load.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: { includeSubDomains: false },
  });
}
