import { Button } from '#views/components/common/button.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

/** Why a device has only Bluetooth. */
export function WifiAlert ({ problem }) {
  const { route } = useControllers()

  return (
    <ProblemAlert problem={problem}>
      {problem.canRetry && <Button label='Try again' onPress={() => route.retryWifi()} />}
    </ProblemAlert>
  )
}
