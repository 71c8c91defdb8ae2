import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { DiscardModal } from "./DiscardModal";

/** Asks before Back throws away what was typed on this screen. `mayLeave()` lets a saved form go without the question. */
export function LeaveGuard({ active, mayLeave = () => false }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(active, ({ data }) => (mayLeave() ? navigation.dispatch(data.action) : setHeldAction(data.action)));
  return (
    <DiscardModal
      visible={heldAction !== null}
      onConfirm={() => navigation.dispatch(heldAction)}
      onCancel={() => setHeldAction(null)}
    />
  );
}
