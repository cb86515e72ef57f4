/** The native libraries give -1, or nothing, for a speed or a charge that they don't know. */
export const knownOrNull = value => (value != null && value >= 0 ? value : null);
