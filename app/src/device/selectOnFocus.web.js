/**
 * The browser's twin of selectOnFocus.js. react-native-web selects only after a timeout, which on a busy page can come
 * after the first key, and the second key then overwrites it.
 */
export const selectOnFocus = {
  onFocus({ target: input }) {
    const text = input.value;
    input.select();
    // The end of a tap drops the selection in Safari.
    setTimeout(() => input.value === text && document.activeElement === input && input.select());
  },
};
