import { useSelector } from 'react-redux'

import { selectCapabilityProblems } from '#core/realtime/problems/capability-problems.js'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'

/** Names each device in the shoot that lacks `capability`. */
export function CapabilityAlerts ({ capability }) {
  const problems = useSelector((state) => selectCapabilityProblems(state, capability))
  return problems.map((problem) => <ProblemAlert key={problem.params.slot} problem={problem} />)
}
