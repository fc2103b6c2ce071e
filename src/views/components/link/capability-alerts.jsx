import { useSelector } from 'react-redux'

import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'

import { selectCapabilityProblems } from './capability-problems.js'

/** Names each device in the shoot that lacks `capability`. */
export function CapabilityAlerts ({ capability }) {
  const problems = useSelector((state) => selectCapabilityProblems(state, capability))
  return problems.map((problem) => <ProblemAlert key={problem.params.slot} problem={problem} />)
}
