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

/** Compares the signature's leading counts first. Most edits change them, so the full signature is rarely computed. */
export const isExportCurrent = (take) =>
  take.exportSignature.startsWith(`[${listCounts(take)},`) && take.exportSignature === computeExportSignature(take)

/** For one take, it equals that take's signature. */
export const computeJoinedSignature = (takes) => takes.map(computeExportSignature).join()
