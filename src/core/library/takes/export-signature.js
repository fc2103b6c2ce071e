// Identifies the state of a take that an export shows, so that a take can tell whether its export is current.

import { listPlacedClips } from './placed-clips.js'

const listCounts = ({ frameCount, switches, edits }) => [frameCount, switches.length, edits.length]

/** Clip positions are rounded to frames, because new clock evidence moves them by less than a viewer can see. */
export function computeExportSignature (take) {
  const { fps, edits, soundMode, soundCameraSlot, mixLevels } = take
  const clips = listPlacedClips(take)
  return JSON.stringify([
    ...listCounts(take),
    edits.map((edit) => [edit.type, edit.startFrame, edit.endFrame, edit.slot, edit.switches]),
    [soundMode, soundCameraSlot, mixLevels, take.isLoudnessNormalized === false],
    clips.filter(({ audioDelayMs }) => audioDelayMs).map(({ id }) => id),
    clips.filter(({ proxyPath }) => proxyPath).map(({ id, offsetMs }) => [id, Math.round(offsetMs * fps / 1000)])
  ])
}

/** An edit changes the counts with which a signature starts, so it rarely needs a whole new one. */
export const isExportCurrent = (take) =>
  take.exportSignature.startsWith(`[${listCounts(take)},`) && take.exportSignature === computeExportSignature(take)

/** For one take, it equals that take's signature. */
export const computeJoinedSignature = (takes) => takes.map(computeExportSignature).join()
