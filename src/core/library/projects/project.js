// The stored form of a Project, and which takes can be joined.

import { defineArray, defineObject, STRING_SCHEMA, UUID_SCHEMA } from '#core/foundation/common/schema.js'
import { hasVideo } from '#core/library/takes/take-coverage.js'
import { isTakeEditable } from '#core/library/takes/take.js'

export const PROJECT_FORMAT = {
  version: 1,
  schema: defineObject(
    { id: UUID_SCHEMA, name: STRING_SCHEMA, createdAt: STRING_SCHEMA, takeIds: defineArray(UUID_SCHEMA) },
    { exportedAt: STRING_SCHEMA, exportSignature: STRING_SCHEMA }
  )
}

/** Returns `{ code, params }` if `takes` cannot be one video, or else null. */
export function findJoinProblem (takes) {
  const unreadyTake = takes.find((take) => !isTakeEditable(take) || !hasVideo(take))
  if (unreadyTake) return { code: 'projects/take-not-ready', params: { number: unreadyTake.number } }
  const otherRateTake = takes.find(({ fps }) => fps !== takes[0].fps)
  if (!otherRateTake) return null
  const [{ number, fps }] = takes
  const params = { number, fps, otherNumber: otherRateTake.number, otherFps: otherRateTake.fps }
  return { code: 'projects/frame-rates-differ', params }
}
