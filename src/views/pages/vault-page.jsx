import Lock from 'lucide-react-native/icons/lock'
import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { selectPlaintextItems, selectVaultRecordings, selectVaultTakes } from '#core/library/vault/vault-items.js'
import { selectVault } from '#core/library/vault/vault-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { Section } from '#views/components/common/section.jsx'
import { ToggleRow } from '#views/components/common/toggle-row.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { RecoveryCodeSteps } from '#views/components/vault/recovery-code-steps.jsx'
import { RecoverySection } from '#views/components/vault/recovery-section.jsx'
import { UnlockButton } from '#views/components/vault/unlock-button.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatCount } from '#views/texts/format.js'

export function VaultPage ({ navigation }) {
  const { vault } = useControllers()
  const { settings, isAuthenticating, isRecoveryCodeShown } = useSelector(selectVault)
  useEffect(() => () => { vault.hideRecoveryCode() }, [vault])

  // The key resets the scroll position, so the code appears on screen.
  return (
    <Screen key={String(isRecoveryCodeShown)} title='Vault'>
      {isRecoveryCodeShown && <RecoveryCodeSteps />}
      <ToggleRow
        title='Keep new captures in the vault'
        description='Encrypted, and never in your photo library.'
        value={settings.isEnabled}
        disabled={isAuthenticating}
        onChange={(value) => vault.setEnabled(value)}
      />
      {!isRecoveryCodeShown && <VaultOverview navigation={navigation} />}
    </Screen>
  )
}

function VaultOverview ({ navigation }) {
  const { vault } = useControllers()
  const { settings, settingsProblem, isUnlocked, problem } = useSelector(selectVault)
  const recordingCount = useSelector(selectVaultRecordings).length
  const takeCount = useSelector(selectVaultTakes).length
  const plaintextCount = useSelector(selectPlaintextItems).length
  const hasItems = recordingCount + takeCount > 0

  return (
    <>
      {settingsProblem && <ProblemAlert problem={settingsProblem} />}
      {settingsProblem && !hasItems && <UnlockButton />}
      {problem && <ProblemAlert problem={problem} />}
      {(settings.isEnabled || hasItems) && <RecoverySection />}
      {hasItems && (
        <Section title='In the vault'>
          <ListRow
            title='Recordings'
            description={formatCount(recordingCount, 'file')}
            onPress={() => navigation.navigate('Recordings')}
          />
          {takeCount > 0 && <ListRow title='Editor' description={formatCount(takeCount, 'take')} />}
          {plaintextCount > 0 && (
            <AppText color='warning' aria-live='polite'>
              {formatCount(plaintextCount, 'file')} not encrypted yet
            </AppText>
          )}
          {isUnlocked ? <Button label='Lock now' icon={Lock} onPress={() => vault.lockVault()} /> : <UnlockButton />}
        </Section>
      )}
      <AppText variant='caption' color='textSecondary'>
        It opens with your face, fingerprint or passcode, and locks when you leave Tallycut. You can shoot while it is
        locked. If it is on at any phone in a take, they all encrypt that take. Turning it off leaves its items in it.
      </AppText>
      <AppText variant='caption' color='textSecondary'>
        Its key and recovery code work on this device only. Save what you need to Files before you remove Tallycut.
      </AppText>
    </>
  )
}
