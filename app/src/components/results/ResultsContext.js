import { createContext, use } from "react";

export const ResultsContext = createContext(null);

/**
 * What the panels of the Results screen share: the commands' state {tally, mode, selection, isEditable, question}, and
 * {measurement, editor, saving, commands, notice, lengths, format, listed, setListed, openSheet, retake}.
 * `listed` is "boards", "widths", or null while the list is folded. `retake` is null when this user may not.
 */
export const useResults = () => use(ResultsContext);
