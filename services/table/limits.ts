export const MAX_BYTES = 262_144;
export const MAX_ROWS = 1_000;
export const MAX_COLUMNS = 24;

/** Arithmetic on longer numbers would freeze a phone. Sorting and filtering have no such limit. */
export const MAX_DIGITS = 1_000;
