import { Screen } from '#views/components/common/screen.jsx'

export function DevicesPage () {
  return <Screen title='Devices' />
}
