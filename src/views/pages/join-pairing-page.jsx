import { Screen } from '#views/components/common/screen.jsx'

export function JoinPairingPage () {
  return <Screen title='Join a shoot' />
}
