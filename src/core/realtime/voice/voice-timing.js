// The time limits of a spoken command.

/** A spoken Roll, Cut or photo that is older than this does nothing. */
export const MAX_COMMAND_AGE_US = 5_000_000

/** Phones that hear one word date it within this time of each other. */
export const VOICE_MERGE_WINDOW_MS = 1000
