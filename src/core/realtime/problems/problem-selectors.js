// Everything that a live screen warns about. A problem is derived from state, so it ends with its cause.

import { selectSeatEndingProblem } from '#core/device/entitlement/entitlement-slice.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { selectNotices } from '#core/foundation/notices/notices-slice.js'
import { selectStoragePolicy } from '#core/foundation/storage/storage-policy-slice.js'
import { selectHost, selectMembershipProblem, selectRole } from '#core/peers/membership/membership-slice.js'
import { selectMainWifiProblem } from '#core/peers/route/route-slice.js'
import { selectIsAutoEnabled } from '#core/realtime/auto-switch/auto-switch-slice.js'
import { selectMixerProblem } from '#core/realtime/mixer/mixer-selectors.js'
import { selectVoice } from '#core/realtime/voice/voice-slice.js'
import { selectHasHostContact } from '#core/shoot/session/camera-state.js'
import {
  selectAbsenceProblems, selectAlerts, selectMismatchProblems, selectPreflightProblems
} from '#core/shoot/session/session-problems.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'

import { selectCapabilityProblems } from './capability-problems.js'

// Footage is being lost. Not even a notice comes before these.
const OUTAGE_CODES = [
  'session/camera-stopped', 'session/camera-interrupted', 'session/camera-unconfirmed', 'session/on-air-camera-lost'
]

const isOutage = ({ code }) => OUTAGE_CODES.includes(code)

const selectHostLostProblem = createSelector([selectHost, selectHasHostContact], (host, hasContact) =>
  hasContact ? null : { code: 'session/host-lost', params: { name: host.name, role: host.role } })

// Only the host's tier counts, and only when a take starts.
const selectTierProblem = (state) =>
  selectHost(state) || selectRole(state) === 'remote' || selectIsRolling(state) ? null : selectSeatEndingProblem(state)

/** In order of urgency. Each gives a problem, a list of problems or null. */
const SOURCE_SELECTORS = [
  selectAlerts,
  (state) => selectMembershipProblem(state) ?? selectHostLostProblem(state),
  selectPreflightProblems,
  selectAbsenceProblems,
  selectMainWifiProblem,
  (state) => selectStoragePolicy(state).localProblem,
  selectMixerProblem,
  (state) => selectVoice(state).isEnabled ? selectVoice(state).problem : null,
  (state) => selectIsAutoEnabled(state) ? selectCapabilityProblems(state, 'audio-levels') : null,
  selectMismatchProblems,
  selectTierProblem
]

/** `{ code, params }` for each problem, the worst first. A Camera omits the problems of other cameras. */
export const selectProblems = createSelector([selectRole, ...SOURCE_SELECTORS], (role, ...sources) =>
  sources.flat().filter((problem) => problem && !(role === 'camera' && problem.params?.isLocal === false)))

/**
 * The entries of the status line, the one to show first: outages, then notices from the newest, then the other
 * problems. Each is `{ id, kind: 'problem' | 'notice', code, params }`. A problem replaces a notice that repeats it.
 */
export const selectStatusItems = createSelector([selectProblems, selectNotices], (problems, notices) => {
  const problemItems =
    problems.map((problem) => ({ ...problem, id: `${problem.code} ${problem.params?.slot}`, kind: 'problem' }))
  const noticeItems = [...notices].reverse().map((notice) =>
    problemItems.find(({ code }) => code === notice.code) ?? { ...notice, kind: 'notice' })
  return [...new Set([...problemItems.filter(isOutage), ...noticeItems, ...problemItems])]
})
