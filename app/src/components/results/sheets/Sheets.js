import { useResults } from "../ResultsContext";
import { FormModal } from "./FormModal";
import { ScaleModal } from "./ScaleModal";
import { SizeModal } from "./SizeModal";

/** The open sheet, if any: "scale", "form", "length" or "width". Those that edit close when editing ends. */
export function Sheets({ name, onClose }) {
  const { isEditable, selection } = useResults();
  if (name === "scale") return <ScaleModal onClose={onClose} />;
  if (!name || !isEditable) return null;
  if (name === "form") return <FormModal onClose={onClose} />;
  return selection.length > 0 ? <SizeModal size={name} onClose={onClose} /> : null;
}
