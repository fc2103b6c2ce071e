import { Screen } from '#views/components/common/screen.jsx'

export function CameraPage () {
  return <Screen title='Camera' />
}
