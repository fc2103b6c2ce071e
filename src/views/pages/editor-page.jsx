import { Screen } from '#views/components/common/screen.jsx'

export function EditorPage () {
  return <Screen title='Editor' />
}
