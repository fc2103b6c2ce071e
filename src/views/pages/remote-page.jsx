import { Screen } from '#views/components/common/screen.jsx'

export function RemotePage () {
  return <Screen title='Remote' />
}
