import { Screen } from '#views/components/common/screen.jsx'

export function DeckPage () {
  return <Screen title='Deck' />
}
