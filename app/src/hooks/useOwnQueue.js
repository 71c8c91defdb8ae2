import { useShallow } from "zustand/react/shallow";
import { useQueueStore } from "../state/queueStore";
import { useUser } from "../state/sessionStore";

/** The queue items that the signed-in user is sending. */
export function useOwnQueue() {
  const user = useUser();
  return useQueueStore(useShallow(({ items }) => items.filter((item) => item.senderId === user?.id)));
}
