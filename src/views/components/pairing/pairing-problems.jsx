import { useSelector } from 'react-redux'

import { selectBluetoothProblem } from '#core/peers/membership/membership-slice.js'
import { selectPairing } from '#core/peers/pairing/pairing-slice.js'
import { Button } from '#views/components/common/button.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

/** Shows why the last attempt failed, then `children`, or in their place the reason why none can start. */
export function PairingProblems ({ children }) {
  const { pairing } = useControllers()
  const { problem, blockingProblem, slot } = useSelector(selectPairing)
  const bluetoothProblem = useSelector(selectBluetoothProblem)

  if (bluetoothProblem) return <ProblemAlert problem={bluetoothProblem} />

  return (
    <>
      {blockingProblem && (
        <ProblemAlert problem={blockingProblem}>
          <Button label='Start again' variant='primary' onPress={() => pairing.openPairing({ slot })} />
        </ProblemAlert>
      )}
      {problem && <ProblemAlert problem={problem} />}
      {!blockingProblem && children}
    </>
  )
}
