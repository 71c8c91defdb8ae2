/** Props for a Field whose text is selected when it takes the focus, so that typing replaces it. */
export const selectOnFocus = { selectTextOnFocus: true };
