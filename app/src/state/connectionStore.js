import { create } from "zustand";

/** Online means that our server answers: a yard's Wi-Fi may have no internet, and a login page is no connection. */
export const useConnectionStore = create(() => ({ online: true, reconnections: 0 }));

export const useOnline = () => useConnectionStore((connection) => connection.online);

/** Rises each time the connection returns, for an effect that must then try again. */
export const useReconnections = () => useConnectionStore((connection) => connection.reconnections);

export const isOnline = () => useConnectionStore.getState().online;

export function setOnline(online) {
  if (online === isOnline()) return;
  useConnectionStore.setState(({ reconnections }) => ({ online, reconnections: reconnections + Number(online) }));
}
