// The positions that cameras can have in a shoot.

export const SLOTS = [1, 2, 3, 4]
