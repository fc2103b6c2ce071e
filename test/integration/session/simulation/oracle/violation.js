// The seven guarantees that docs/simulation.md lists.

export const GUARANTEES = ['coverage', 'alignment', 'roles', 'priority', 'progress', 'integrity', 'vault']

export const createViolation = (guarantee, message) =>
  Object.assign(new Error(`${guarantee}: ${message}`), { guarantee })

export function assertGuarantee (guarantee, isHeld, message) {
  if (!isHeld) throw createViolation(guarantee, message)
}
