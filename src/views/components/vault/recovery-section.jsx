import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectVault } from '#core/library/vault/vault-slice.js'
import { AlertBox } from '#views/components/common/alert-box.jsx'
import { Button } from '#views/components/common/button.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

const SHOW_LABEL = 'Show the recovery code'

export function RecoverySection () {
  const { vault } = useControllers()
  const navigation = useNavigation()
  const { recoveryStatus } = useSelector(selectVault)
  const showCode = () => vault.showRecoveryCode()

  return (
    <Section title='Recovery'>
      {recoveryStatus === 'confirmed'
        ? <ListRow title={SHOW_LABEL} description='You have confirmed your copy.' onPress={showCode} />
        : (
          <AlertBox
            tone='warning'
            title='Save your recovery code'
            message='Without it, removing the screen lock can lose everything in the vault.'
          >
            <Button label={SHOW_LABEL} onPress={showCode} />
          </AlertBox>
          )}
      {recoveryStatus !== 'none' && (
        <ListRow
          title='Restore the vault'
          description='After the screen lock was removed'
          onPress={() => navigation.navigate('RestoreVault')}
        />
      )}
    </Section>
  )
}
