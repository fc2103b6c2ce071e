// Rates a connection and names its most important problem.

import { canCarryMedia } from '#core/link/peer-hub/connection-selection.js'

// The round trip above which a connection is rated `poor`. It exceeds the usual stalls of peer-to-peer Wi-Fi, and is
// about the delay at which a tally looks late.
const SLOW_ROUND_TRIP_US = 150_000
// The sync error bound above which a connection is rated `poor`: one frame at 60 fps.
const MAX_SYNC_ERROR_US = 16_000

const createAssessment = (quality, code) => ({ quality, problem: { code, params: {} } })

/** Returns `{ quality: 'good' | 'poor' | 'connecting' | 'lost', problem }`. `problem` is null only when good. */
export function assessConnection ({ connection, stats, wifiProblem, peerProblem }) {
  if (peerProblem) return { quality: stats ? 'poor' : 'lost', problem: peerProblem }
  if (!stats && connection === 'connecting') return createAssessment('connecting', 'link/peer-connecting')
  if (!stats) return createAssessment('lost', 'link/peer-lost')
  if (!stats.isResponsive) return createAssessment('poor', 'link/peer-unresponsive')
  if (!canCarryMedia(stats.transport)) {
    if (!wifiProblem) return createAssessment('poor', 'link/bluetooth-only')
    return { quality: wifiProblem.isProgress ? 'connecting' : 'poor', problem: wifiProblem }
  }
  if (stats.roundTripUs > SLOW_ROUND_TRIP_US) return createAssessment('poor', 'link/slow')
  if (stats.syncErrorUs === null) return createAssessment('connecting', 'link/syncing')
  if (stats.syncErrorUs > MAX_SYNC_ERROR_US) return createAssessment('poor', 'link/sync-poor')
  return { quality: 'good', problem: null }
}
