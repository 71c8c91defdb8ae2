import { serverAddress } from "../api/client";
import { useSessionStore } from "../state/sessionStore";

/** The server's base URL, or "" while none is known. */
export const useServerAddress = () => useSessionStore(serverAddress);
