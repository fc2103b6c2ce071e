import { Screen } from '#views/components/common/screen.jsx'

export function RecordingsPage () {
  return <Screen title='Recordings' />
}
