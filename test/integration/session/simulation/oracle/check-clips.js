// Compares a take's clips with the footage that its host's cameras really recorded between Roll and Cut.

import { buildTimeline } from '#core/editing/editor/timeline.js'
import { readFakeMedia } from '#test/fakes/fake-media-file.js'

import { assertGuarantee } from './violation.js'

const SLOT_COUNT = 4
// Each end of a file or a take is rounded to a frame.
export const ROUNDING_FRAME_COUNT = 3
// The Editor opens with the chosen camera's first frame, and closes with the last frame that all cameras have.
const [MAX_OPENING_TRIM_US, MAX_CLOSING_TRIM_US] = [1e6, 125_000]

/** Resolves to the true times at which the proxy file at `path` starts and ends. */
async function readProxyFile ({ truth, take }, path) {
  const { mediaStore } = take.host.runtime.services
  const label = `path ${path} of ${take.label}`
  const bytes = await mediaStore.get(path).catch((error) =>
    assertGuarantee(error.code?.startsWith('vault/') ? 'vault' : 'coverage', false, `${label}: ${error.message}`))
  assertGuarantee('coverage', truth.isEncodedProxy(bytes), `${label} differs from every encoded proxy`)
  const { firstFrameTrueUs, durationUs } = await readFakeMedia(mediaStore, path)
  return { startUs: firstFrameTrueUs, endUs: firstFrameTrueUs + durationUs }
}

/** Resolves to a Map from footage to its clip. Each proxy is identified by its content. */
export async function identifyClips ({ truth, take, record }) {
  const clipsByFootage = new Map()
  for (const clip of record.clips.filter(({ isUnidentified }) => !isUnidentified)) {
    const { fullFilePath, proxyPath, partialProxy, durationMs } = clip
    const label = `the proxy of ${fullFilePath} in ${take.label}`
    assertGuarantee('progress', proxyPath, `${label} has not arrived`)
    const lastFile = await readProxyFile({ truth, take }, proxyPath)
    const firstFile = partialProxy ? await readProxyFile({ truth, take }, partialProxy.proxyPath) : lastFile
    const footage = truth.identifyFootage(firstFile.startUs)
    const isAt = (trueUs, clipMs) => Math.abs(trueUs - footage.startUs - clipMs * 1000) < take.frameUs / 2
    const isWhole = isAt(firstFile.startUs, 0) && firstFile.endUs >= lastFile.startUs &&
      isAt(lastFile.startUs, partialProxy?.remainderStartMs ?? 0) && isAt(lastFile.endUs, durationMs)
    assertGuarantee('coverage', isWhole, `${label} does not span its clip`)
    assertGuarantee('coverage', footage.phone.id === clip.deviceId, `${label} is from ${footage.phone.name}`)
    assertGuarantee('coverage', !clipsByFootage.has(footage), `${label} is in the take twice`)
    clipsByFootage.set(footage, clip)
  }
  return clipsByFootage
}

/** The clip must be on screen from `startUs` to `endUs` if the user chooses its slot for the whole take. */
function assertUsable ({ take, record, footage, clip, startUs, endUs }) {
  const { spans } = buildTimeline({ ...record, initialSlot: clip.slot, switches: [], edits: [] })
  const visibleUs = spans.filter(({ video }) => video.clip === clip)
    .map(({ startFrame, endFrame }) => [startFrame, endFrame].map((frame) => take.startUs + frame * take.frameUs))
    .reduce((sum, [fromUs, toUs]) => sum + Math.max(0, Math.min(toUs, endUs) - Math.max(fromUs, startUs)), 0)
  const missingFrameCount = (endUs - startUs - MAX_CLOSING_TRIM_US - visibleUs) / take.frameUs
  const message = `${take.label} lacks ${Math.round(missingFrameCount)} frames of ${footage.label}`
  assertGuarantee('coverage', missingFrameCount <= ROUNDING_FRAME_COUNT, message)
}

/** `stopUs` is null if the true time of the take's end is unknown. */
export function assertCoverage ({ truth, take, record, clipsByFootage, hasKnownTime, stopUs }) {
  const nextTake = truth.listTakes(take.host).find(({ startRequestUs }) => startRequestUs > take.startRequestUs)
  const nextStartRequestUs = nextTake?.startRequestUs ?? Infinity
  for (const footage of truth.listFootages()) {
    if (footage.take.host !== take.host || footage.take.isSolo || footage.isDeleted || footage.endUs === null) continue
    const [clip, isOwnTake] = [clipsByFootage.get(footage), footage.take === take]
    // A take that nobody stopped ends with the footage that was recorded for it, or at the next Roll.
    const isOpen = isOwnTake && record.isStopUnknown
    const openStopUs = Math.min(nextStartRequestUs, isOpen ? Infinity : take.startUs + record.durationMs * 1000)
    const [startUs, endUs] = [Math.max(footage.startUs, take.startUs), Math.min(footage.endUs, stopUs ?? openStopUs)]
    const isOverlapping = endUs - startUs > ROUNDING_FRAME_COUNT * take.frameUs
    const hasNoSlot = record.hasRefusedClip && record.cameras.length === SLOT_COUNT && !clip
    if (hasNoSlot || !(hasKnownTime(footage) ? isOverlapping : isOwnTake)) continue
    assertGuarantee('coverage', clip, `${take.label} lacks ${footage.label}`)
    if (hasKnownTime(footage) && clip.isAligned) assertUsable({ take, record, footage, clip, startUs, endUs })
  }
}

export function assertAlignment ({ take, clipsByFootage, boots }) {
  const errorsUs = []
  for (const [footage, { isAligned, offsetMs, skewPpm, durationMs }] of clipsByFootage) {
    const label = `${footage.label} in ${take.label}`
    const hasSample = boots.hasSample(footage) && !footage.mayLackTimes
    assertGuarantee('alignment', isAligned !== false || !hasSample, `${label} is unaligned despite a sample`)
    if (isAligned === false) continue
    // Take time runs at the rate of the host's clock, and file time at that of the camera's.
    const convertToTakeUs = (fileUs) => (footage.startUs + fileUs / footage.phone.rate - take.startUs) * take.host.rate
    for (const fileUs of [0, durationMs * 1000]) {
      const errorUs = offsetMs * 1000 + fileUs * (1 + skewPpm / 1e6) - convertToTakeUs(fileUs)
      errorsUs.push(Math.sign(errorUs) * Math.max(0, Math.abs(errorUs) - boots.getUncertaintyUs(footage)))
      const message = `${label} is off by ${Math.round(errorUs)} us`
      assertGuarantee('alignment', Math.abs(errorsUs.at(-1)) < take.frameUs, message)
    }
  }
  const spreadUs = Math.round(Math.max(...errorsUs) - Math.min(...errorsUs))
  assertGuarantee('alignment', spreadUs < take.frameUs, `two clips of ${take.label} are ${spreadUs} us apart`)
}

/** Samples both ends of each interval in which the phone on air was recording. */
export function assertOnAir ({ take, record, clipsByFootage, hasKnownTime, stopUs }) {
  if (take.mayLackEvents || !take.switches.every(hasKnownTime)) return
  const { spans } = buildTimeline(record)
  const marginUs = ROUNDING_FRAME_COUNT * take.frameUs
  const changes = [{ atUs: take.startUs, phone: take.openingPhone }, ...take.switches]
  for (const [index, { atUs, phone }] of changes.entries()) {
    for (const footage of [...clipsByFootage.keys()].filter((other) => other.phone === phone && hasKnownTime(other))) {
      const takeEndUs = Math.min(footage.endUs, stopUs ?? take.startUs + record.durationMs * 1000) - MAX_CLOSING_TRIM_US
      const startUs = Math.max(atUs, footage.startUs, take.startUs + MAX_OPENING_TRIM_US) + marginUs
      const endUs = Math.min(changes[index + 1]?.atUs ?? Infinity, takeEndUs) - marginUs
      for (const sampleUs of startUs < endUs ? [startUs, endUs] : []) {
        const frame = Math.floor((sampleUs - take.startUs) / take.frameUs)
        const span = spans.find(({ startFrame, endFrame }) => startFrame <= frame && frame < endFrame)
        const message = `frame ${frame} of ${take.label} does not show ${phone.name}, which was on air`
        assertGuarantee('coverage', span?.video.clip.deviceId === phone.id, message)
      }
    }
  }
}
