import { createSelector } from '@reduxjs/toolkit'

import {
  selectHost, selectIsHost, selectLocalSlot, selectMembershipProblem, selectRole
} from '#core/peers/membership/membership-slice.js'
import { selectMainWifiProblem } from '#core/peers/route/route-slice.js'
import { selectIsAutoEnabled } from '#core/realtime/auto-switch/auto-switch-slice.js'
import { selectAlerts, selectPreflightProblems } from '#core/shoot/session/session-problems.js'
import { selectCapabilityProblems } from '#views/components/link/capability-problems.js'

// A camera's operator can do nothing about another camera.
const selectRelevantSlot = (state) =>
  selectIsHost(state) || selectRole(state) === 'remote' ? null : selectLocalSlot(state) ?? 1

// A Remote knows the cameras only through its host.
const selectIsStale = (state) => selectRole(state) === 'remote' && selectHost(state)?.connection !== 'connected'

const selectAutoProblems = (state) =>
  selectIsAutoEnabled(state) ? selectCapabilityProblems(state, 'audio-levels') : null

/** Everything that a role screen warns about, most urgent first. */
export const selectShootProblems = createSelector(
  [
    selectAlerts,
    selectMembershipProblem,
    selectPreflightProblems,
    selectMainWifiProblem,
    selectAutoProblems,
    selectRelevantSlot,
    selectIsStale
  ],
  (alerts, membershipProblem, preflightProblems, wifiProblem, autoProblems, relevantSlot, isStale) => {
    const isRelevant = ({ params }) => !isStale && (relevantSlot === null || params.slot === relevantSlot)
    return [...alerts.filter(isRelevant), membershipProblem, ...preflightProblems.filter(isRelevant), wifiProblem]
      .concat(autoProblems)
      .filter(Boolean)
  }
)
