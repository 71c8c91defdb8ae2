/** A ref for a view whose touches are all gestures. Only a browser needs telling. */
export const claimTouches = undefined;
