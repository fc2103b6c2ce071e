import { Screen } from '#views/components/common/screen.jsx'

export function TakesPage () {
  return <Screen title='Takes' />
}
