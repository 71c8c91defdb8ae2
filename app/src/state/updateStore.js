import { create } from "zustand";

/** `reload` is set once the server has a newer build of the web app than the one that is running. */
export const useUpdateStore = create(() => ({ reload: null }));
