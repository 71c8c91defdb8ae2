/** Stored with each analysis. It goes up with every new network, and every change to the steps that moves an outline. */
export const MODEL_VERSION = "3";
