// Runs a server or a worker with settings that the command line does not offer: launch.js server|worker SETTINGS_JSON
import { startServer } from "../../server.js";
import { startServices } from "../../services.js";

const [role, settings] = process.argv.slice(2);
const start = role === "worker" ? startServices : startServer;
const { url } = await start(JSON.parse(settings));

process.once("disconnect", () => process.exit());
process.send({ url });
