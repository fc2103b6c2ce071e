import { createSelector } from '@reduxjs/toolkit'

import { selectIsHost, selectLocalSlot, selectMembershipProblem, selectRole } from '#core/membership/membership-slice.js'
import { selectMainWifiProblem } from '#core/route/route-slice.js'
import { selectAlerts, selectPreflightProblems } from '#core/session/session-problems.js'

// A camera's operator can do nothing about another camera.
const selectRelevantSlot = (state) =>
  selectIsHost(state) || selectRole(state) === 'remote' ? null : selectLocalSlot(state) ?? 1

/** Everything that a role screen warns about, most urgent first. */
export const selectShootProblems = createSelector(
  [selectAlerts, selectMembershipProblem, selectPreflightProblems, selectMainWifiProblem, selectRelevantSlot],
  (alerts, membershipProblem, preflightProblems, wifiProblem, relevantSlot) => {
    const isRelevant = ({ params }) => relevantSlot === null || params.slot === relevantSlot
    return [...alerts.filter(isRelevant), membershipProblem, ...preflightProblems.filter(isRelevant), wifiProblem]
      .filter(Boolean)
  }
)
