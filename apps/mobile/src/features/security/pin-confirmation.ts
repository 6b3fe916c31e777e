/** The issue that a form reports when its two PIN fields differ. */
export const PIN_MISMATCH = { path: ['repeatedPin'], message: "The two PINs don't match" };
