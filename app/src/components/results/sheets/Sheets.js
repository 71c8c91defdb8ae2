import { DialogSeries } from "../../../device/Dialog";
import { useResults } from "../ResultsContext";
import { FormModal } from "./FormModal";
import { ScaleModal } from "./ScaleModal";
import { SizeModal } from "./SizeModal";

/** The open sheet, if any: "scale", "form", "length" or "width". Those that edit close when editing ends. */
export function Sheets({ name, onClose }) {
  const { isEditable, selection } = useResults();
  if (!name || (name !== "scale" && !isEditable)) return null;
  if (name === "scale" || name === "form") {
    return (
      <DialogSeries onClose={onClose}>
        {name === "scale" ? <ScaleModal onClose={onClose} /> : <FormModal onClose={onClose} />}
      </DialogSeries>
    );
  }
  return selection.length > 0 ? <SizeModal size={name} onClose={onClose} /> : null;
}
