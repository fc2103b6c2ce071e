import { Screen } from '#views/components/common/screen.jsx'

export function HostPairingPage () {
  return <Screen title='Add a device' />
}
