// A host clock counts from one origin (a take's frame 0, or session time 0) across the boots of its host. The first
// boot defines the origin. Each later one starts with the wall clock's estimate, which evidence then replaces.

import { convertToHostClock, findMostPrecise, getBootKey } from './boot-graph.js'
import { MAX_CLOCK_TIME_US } from './placement-schemas.js'

// The error at or below which an estimate is final, and is no longer recomputed when evidence arrives.
const FINAL_ERROR_US = 1000
// A new estimate replaces the stored one only if its error is below this fraction of the stored error. That bounds how
// often a record is rewritten.
const MAX_ERROR_RATIO = 0.8
// The largest difference between two phones' wall-clock estimates of an origin at which they confirm each other.
const WALL_CLOCK_AGREEMENT_US = 10_000

/** `errorUs` is null for an estimate that rests on the wall clock. */
export const isFinalEstimate = (errorUs) => errorUs !== null && errorUs <= FINAL_ERROR_US
export const isBetterEstimate = (errorUs, previousErrorUs) =>
  errorUs !== null && errorUs < MAX_ERROR_RATIO * (previousErrorUs ?? Infinity)

export const filterAlignedBoots = (hostClock) =>
  ({ ...hostClock, boots: hostClock.boots.filter(({ errorUs }) => errorUs !== null) })

/** Returns `{ series, sample, localUs }` for each sample in which `boot` took part, with its time in that boot. */
const listBootSamples = (evidence, boot) => evidence.flatMap((series) => {
  const isHost = getBootKey(series.host) === getBootKey(boot)
  if (!isHost && getBootKey(series.member) !== getBootKey(boot)) return []
  return series.samples.map((sample) => ({ series, sample, localUs: sample.atUs + (isHost ? sample.offsetUs : 0) }))
})

// All boots of one phone run at the same rate, so the instant with the best evidence fixes the origin for all others.
const measureOrigin = (evidence, boot, alignedClock) =>
  findMostPrecise(listBootSamples(evidence, boot).flatMap(({ localUs }) => {
    const estimate = convertToHostClock(evidence, { ...boot, localUs }, alignedClock)
    return estimate ? { originUs: Math.round(localUs - estimate.timeUs), variance: estimate.variance } : []
  }))

/** If every other phone rebooted too, only wall clocks span the gap. Two that agree confirm the host's estimate. */
function confirmWallClockOrigin (evidence, boot, alignedClock) {
  const isConfirmed = listBootSamples(evidence, boot).some(({ series, sample, localUs }) =>
    series.member.deviceId !== boot.deviceId && sample === series.samples.at(-1) &&
    evidence.filter(({ member }) => member.deviceId === series.member.deviceId).some(({ member, wallOriginUs }) => {
      const instant = { ...member, localUs: sample.atUs + series.wallOriginUs - wallOriginUs }
      const estimate = convertToHostClock(evidence, instant, alignedClock)
      return estimate && Math.abs(localUs - estimate.timeUs - boot.originUs) <= WALL_CLOCK_AGREEMENT_US
    }))
  return isConfirmed ? { originUs: boot.originUs, variance: WALL_CLOCK_AGREEMENT_US ** 2 } : null
}

export const mergeBoot = (boots, boot) => boots.some(({ bootId }) => bootId === boot.bootId)
  ? boots.map((other) => other.bootId === boot.bootId ? boot : other)
  : [...boots, boot]

/** Returns those boots of `hostClock` for which `evidence` gives a better origin, with that origin. */
export function listImprovedBoots (evidence, { deviceId, boots }) {
  const nextBoots = []
  for (const boot of boots) nextBoots.push(improveBoot(boot) ?? boot)
  return nextBoots.filter((boot) => !boots.includes(boot))

  function improveBoot ({ bootId, originUs, errorUs }) {
    if (isFinalEstimate(errorUs)) return null
    const args = [evidence, { deviceId, bootId, originUs }, filterAlignedBoots({ deviceId, boots: nextBoots })]
    const origin = measureOrigin(...args) ?? (errorUs === null ? confirmWallClockOrigin(...args) : null)
    if (!origin) return null
    const nextErrorUs = Math.ceil(Math.sqrt(origin.variance))
    const isInRange = Math.max(Math.abs(origin.originUs), nextErrorUs) <= MAX_CLOCK_TIME_US
    if (!isInRange || !isBetterEstimate(nextErrorUs, errorUs)) return null
    return { bootId, originUs: origin.originUs, errorUs: nextErrorUs }
  }
}
