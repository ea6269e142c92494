/** Stands in for what only Metro can load. Without a catalogue, the source strings show. */
export const messages = {};
