import { colors } from "../theme";
import { Icon } from "./Icon";

/** Shows whether a row is selected. */
export function Tick({ isOn }) {
  const [name, color] = isOn ? ["checkmark-circle", colors.actionInk] : ["ellipse-outline", colors.textMuted];
  return <Icon name={name} size={30} color={color} />;
}
