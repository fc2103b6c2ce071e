// Identifies the state of a take that an export shows, so that a take can tell whether its export is current.

/** Clip positions are rounded to frames, because new clock evidence moves them by less than a viewer can see. */
export function computeExportSignature (take) {
  const { fps, frameCount, switches, edits, soundMode, soundCameraSlot, mixLevels, clips } = take
  return JSON.stringify([
    frameCount,
    switches.length,
    edits.map(({ type, startFrame, endFrame, slot }) => [type, startFrame, endFrame, slot]),
    [soundMode, soundCameraSlot, mixLevels],
    clips.filter(({ proxyPath }) => proxyPath).map(({ id, offsetMs }) => [id, Math.round(offsetMs * fps / 1000)])
  ])
}
