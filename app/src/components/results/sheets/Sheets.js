import { DialogSeries } from "../../../device/Dialog";
import { useResults } from "../ResultsContext";
import { CheckModal } from "./CheckModal";
import { FormModal } from "./FormModal";
import { ScaleModal } from "./ScaleModal";
import { LengthModal, MarkerSideModal, TapeModal, WidthModal } from "./SizeModals";

const SHEETS = {
  scale: ScaleModal,
  form: FormModal,
  check: CheckModal,
  length: LengthModal,
  width: WidthModal,
  markerSide: MarkerSideModal,
};

// The others close when editing ends. The form stays, since it may hold much that was typed.
const LASTING = ["scale", "form"];

/** The open sheet, if any: a key of SHEETS, or the one that takes a taped width once its board is picked. */
export function Sheets({ name, onClose }) {
  const { mode, selection, isEditable, commands } = useResults();
  if (mode.name === "tape" && selection.length > 0) return <TapeModal onClose={commands.close} />;
  const Sheet = SHEETS[name];
  if (!Sheet || !(isEditable || LASTING.includes(name))) return null;
  return (
    <DialogSeries onClose={onClose}>
      <Sheet onClose={onClose} />
    </DialogSeries>
  );
}
