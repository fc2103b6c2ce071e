// Points in a frame, from 0 to 1 from its top left.

/** Returns where `point` is after its frame has turned clockwise by `degrees`, a multiple of 90 of either sign. */
export function rotatePoint ({ x, y }, degrees) {
  const rotatedPoints = [{ x, y }, { x: 1 - y, y: x }, { x: 1 - x, y: 1 - y }, { x: y, y: 1 - x }]
  return rotatedPoints[(degrees / 90 % 4 + 4) % 4]
}

export const mirrorPoint = ({ x, y }) => ({ x: 1 - x, y })
