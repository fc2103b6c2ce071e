import { AlertBox } from '#views/components/common/alert-box.jsx'
import { Button } from '#views/components/common/button.jsx'
import { useServices } from '#views/hooks/use-runtime.js'
import { getCodeText } from '#views/texts/code-texts.js'

/** Shows a `{ code, params }` problem or notice in the user's words. */
export function ProblemAlert ({ problem, onDismiss, children }) {
  const { system } = useServices()
  const { title, message, tone, hasSettingsLink } = getCodeText(problem)

  return (
    <AlertBox title={title} message={message} tone={tone} onDismiss={onDismiss}>
      {hasSettingsLink && <Button label='Open system settings' onPress={() => system.openAppSettings()} />}
      {children}
    </AlertBox>
  )
}
