// The positions that cameras can have in a shoot.

export const SLOTS = [1, 2, 3, 4]
export const LEAD_SLOT = 1
