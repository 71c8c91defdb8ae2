import { createContext, use } from "react";

export const ResultsContext = createContext(null);

/**
 * What the panels of the Results screen share: the commands' state {tally, mode, selection, isEditable}, and
 * {measurement, editor, saving, commands, notice, lengths, format, list, openSheet, retake}.
 * `list` says what the panel lists and at what height. `retake` is null when this user may not.
 */
export const useResults = () => use(ResultsContext);
