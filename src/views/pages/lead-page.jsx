import { Screen } from '#views/components/common/screen.jsx'

export function LeadPage () {
  return <Screen title='Lead Camera' />
}
