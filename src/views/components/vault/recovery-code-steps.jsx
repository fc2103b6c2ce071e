import { useState } from 'react'
import { View } from 'react-native'

import { formatCode } from '#core/foundation/common/base32-code.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { ButtonRow } from '#views/components/common/button-row.jsx'
import { Button } from '#views/components/common/button.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { createStylesHook } from '#views/styles/theme.js'
import { getCardStyle, SPACING } from '#views/styles/tokens.js'

import { RecoveryCodeForm } from './recovery-code-form.jsx'

/** Shows the recovery code, then hides it and checks the user's copy. Mounted only while `isRecoveryCodeShown`. */
export function RecoveryCodeSteps () {
  const { vault } = useControllers()
  const styles = useStyles()
  const [code] = useState(vault.getRecoveryCode)
  const [isChecking, setIsChecking] = useState(false)

  if (isChecking) {
    return (
      <>
        <AppText role='heading' aria-level={2} variant='heading'>Type your copy, to check it</AppText>
        <RecoveryCodeForm submitLabel='Confirm' onSubmit={(text) => vault.confirmRecoveryCode(text)} />
        <Button label='Show the code again' onPress={() => setIsChecking(false)} />
      </>
    )
  }

  const lines = [code.slice(0, code.length / 2), code.slice(code.length / 2)].map((half) => formatCode(half))

  return (
    <>
      <AppText role='heading' aria-level={2} variant='heading'>Write down your recovery code</AppText>
      <View style={styles.card}>
        <AppText selectable variant='title' maxFontSizeMultiplier={1.3} aria-label={[...code].join(', ')}>
          {lines.join('\n')}
        </AppText>
      </View>
      <AppText color='textSecondary'>
        If this device’s screen lock is ever removed, only this code opens the vault again. Keep it somewhere else.
      </AppText>
      <ButtonRow>
        <Button label='Hide the code' onPress={() => vault.hideRecoveryCode()} />
        <Button label='I have a copy' variant='primary' onPress={() => setIsChecking(true)} />
      </ButtonRow>
    </>
  )
}

const useStyles = createStylesHook((colors) => ({
  card: { alignItems: 'center', padding: SPACING.md, ...getCardStyle(colors) }
}))
