// Converts an instant from one boot's local time to a host's clock. Boots are the nodes of a graph, and the samples
// between two boots are an edge, whichever of the two phones was the host.

import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit'

import { combineSkews, fitOffset } from './offset-fit.js'

// The skew between two phones before any sample: the tolerance of their oscillators, and an uninformative prior.
const CRYSTAL_SKEW_PRIOR = { skew: 0, skewVariance: 70e-6 ** 2 }
const FLAT_SKEW_PRIOR = { skew: 0, skewVariance: 1 }
// The variance added to a skew that was measured in another boot. The oscillators are the same after a reboot, but
// their temperatures may differ.
const REBOOT_SKEW_VARIANCE = 2e-6 ** 2
// The variance, in square microseconds, up to which the shortest path is used without a search for a more precise one.
const SUFFICIENT_VARIANCE = 3000 ** 2
// The largest difference between the most precise path and the shortest one, in standard deviations of the shortest.
const MAX_DEVIATION_COUNT = 3

// The key includes `deviceId`, so a peer that reports another phone's `bootId` cannot replace that phone's samples.
export const getBootKey = ({ deviceId, bootId }) => `${deviceId}/${bootId}`

const invertSample = (sample) => ({ ...sample, atUs: sample.atUs + sample.offsetUs, offsetUs: -sample.offsetUs })

/** An edge runs from the lower device id to the higher, so that all skews between two phones have the same sign. */
const convertSeriesToEdge = weakMapMemoize(({ member, host, samples }) => {
  const [from, to] = member.deviceId < host.deviceId ? [member, host] : [host, member]
  return {
    fromKey: getBootKey(from),
    toKey: getBootKey(to),
    devicePairKey: `${from.deviceId}/${to.deviceId}`,
    samples: from === member ? samples : samples.map(invertSample)
  }
})

const measureSkew = weakMapMemoize((samples) => {
  const { skew, skewVariance } = fitOffset(samples, samples.at(-1).atUs, FLAT_SKEW_PRIOR)
  return { skew, skewVariance: skewVariance + REBOOT_SKEW_VARIANCE }
})

/** Returns, by boot key, its links: `{ key, convertInstant(localUs) }`. */
const buildGraph = lruMemoize((evidence) => {
  const edgesById = new Map()
  for (const series of evidence) {
    const edge = convertSeriesToEdge(series)
    const parallelEdge = edgesById.get(edge.fromKey + edge.toKey)
    const samples = parallelEdge ? [...parallelEdge.samples, ...edge.samples] : edge.samples
    edgesById.set(edge.fromKey + edge.toKey, { ...edge, samples })
  }
  const edges = [...edgesById.values()]
  // A boot that ended after a short contact has no skew of its own, so other boots of the same phones supply it.
  const getSkewPrior = weakMapMemoize((edge) => combineSkews([
    CRYSTAL_SKEW_PRIOR,
    ...edges.filter((other) => other !== edge && other.devicePairKey === edge.devicePairKey)
      .map(({ samples }) => measureSkew(samples))
  ]))

  const linksByKey = new Map(edges.flatMap(({ fromKey, toKey }) => [[fromKey, []], [toKey, []]]))
  for (const edge of edges) {
    const fitEdge = (fromUs) => fitOffset(edge.samples, fromUs, getSkewPrior(edge))
    linksByKey.get(edge.fromKey).push({
      key: edge.toKey,
      convertInstant (fromUs) {
        const { offsetUs, offsetVariance } = fitEdge(fromUs)
        return { localUs: fromUs + offsetUs, variance: offsetVariance }
      }
    })
    linksByKey.get(edge.toKey).push({
      key: edge.fromKey,
      convertInstant (toUs) {
        const approximateUs = toUs - edge.samples.at(-1).offsetUs
        const { offsetUs, offsetVariance, skew } = fitEdge(approximateUs)
        const localUs = approximateUs + (toUs - approximateUs - offsetUs) / (1 + skew)
        return { localUs, variance: offsetVariance }
      }
    })
  }
  return linksByKey
})

export const findMostPrecise = (estimates) =>
  estimates.reduce((best, estimate) => estimate.variance < (best?.variance ?? Infinity) ? estimate : best, null)

/** Dijkstra's search. `getCost` orders both the nodes and the estimates, which have a `variance` and a `linkCount`. */
function findCheapestEstimate ({ evidence, instant, bootsByKey, getCost }) {
  const visitedKeys = new Set()
  const candidates = [{ key: getBootKey(instant), localUs: instant.localUs, variance: 0, linkCount: 0 }]
  while (candidates.length > 0) {
    candidates.sort((left, right) => getCost(right) - getCost(left) || right.variance - left.variance)
    const { key, localUs, timeUs, variance, linkCount } = candidates.pop()
    if (!key) return { timeUs, variance }
    if (visitedKeys.has(key)) continue
    visitedKeys.add(key)
    const boot = bootsByKey.get(key)
    const estimate = boot && { timeUs: localUs - boot.originUs, variance: variance + (boot.errorUs ?? 0) ** 2 }
    if (estimate?.variance === variance) return estimate
    if (estimate) candidates.push({ ...estimate, linkCount })
    for (const link of buildGraph(evidence).get(key)?.filter((other) => !visitedKeys.has(other.key)) ?? []) {
      const next = link.convertInstant(localUs)
      if (!Number.isFinite(next.localUs + next.variance)) continue
      candidates.push({ ...next, key: link.key, variance: variance + next.variance, linkCount: linkCount + 1 })
    }
  }
  return null
}

/**
 * It takes the most precise path, unless that contradicts the shortest one. So a third phone can refine a brief
 * contact, but never overrides what two phones measured directly.
 *
 * @param {{ deviceId: string, bootId: string, localUs: number }} instant
 * @param {{ deviceId: string, boots: object[] }} hostClock
 * @returns {{ timeUs: number, variance: number } | null} Time since the origin, or null if no path reaches a boot.
 */
export function convertToHostClock (evidence, instant, { deviceId, boots }) {
  const bootsByKey = new Map(boots.map((boot) => [getBootKey({ deviceId, ...boot }), boot]))
  const shortest = findCheapestEstimate({ evidence, instant, bootsByKey, getCost: ({ linkCount }) => linkCount })
  if (!shortest || shortest.variance <= SUFFICIENT_VARIANCE) return shortest
  const precise = findCheapestEstimate({ evidence, instant, bootsByKey, getCost: ({ variance }) => variance })
  const isConsistent = Math.abs(precise.timeUs - shortest.timeUs) <= MAX_DEVIATION_COUNT * Math.sqrt(shortest.variance)
  return isConsistent ? precise : shortest
}
