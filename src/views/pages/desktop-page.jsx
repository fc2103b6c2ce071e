import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { selectDesktopAccess, selectPairedDesktops } from '#core/library/desktop-access/desktop-access-slice.js'
import { selectLockedPaths } from '#core/library/vault/vault-items.js'
import { isComparingCodes } from '#core/peers/pairing/pairing-slice.js'
import { AlertBox } from '#views/components/common/alert-box.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { Section } from '#views/components/common/section.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { ConfirmationScreen } from '#views/components/pairing/confirmation-screen.jsx'
import { UnlockButton } from '#views/components/vault/unlock-button.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatDesktopConnection } from '#views/texts/desktop-texts.js'
import { formatShortId, quoteName } from '#views/texts/device-labels.js'
import { formatCount } from '#views/texts/format.js'

const TITLE = 'Desktop'

export function DesktopPage () {
  const { desktopAccess } = useControllers()
  const access = useSelector(selectDesktopAccess)
  const localDevice = useSelector(selectLocalDevice)
  const hasLockedFiles = useSelector(selectLockedPaths).size > 0
  const desktops = useSelector(selectPairedDesktops)
  const { addresses, problem, blockingProblem, listenerProblem, transportsByDeviceId, copiedRecordingIds } = access

  useEffect(() => {
    desktopAccess.openAccess()
    return desktopAccess.closeAccess
  }, [desktopAccess])

  if (isComparingCodes(access)) {
    return <ConfirmationScreen title={TITLE} pairingState={access} controller={desktopAccess} />
  }

  return (
    <Screen title={TITLE}>
      {blockingProblem && (
        <ProblemAlert problem={blockingProblem}>
          <Button label='Start again' variant='primary' onPress={() => desktopAccess.openAccess()} />
        </ProblemAlert>
      )}
      {listenerProblem && <ProblemAlert problem={listenerProblem} />}
      {access.versionProblem && <ProblemAlert problem={access.versionProblem} />}
      {problem && <ProblemAlert problem={problem} />}
      {hasLockedFiles && (
        <AlertBox tone='info' title='Some files are in the vault' message='They can be imported while it is unlocked.'>
          <UnlockButton />
        </AlertBox>
      )}
      <AppText color='textSecondary'>
        Keep this screen open while a computer imports. Connect by USB cable, or join the same Wi-Fi network.
      </AppText>
      {copiedRecordingIds.length > 0 && (
        <AlertBox
          tone='info'
          title={`${formatCount(copiedRecordingIds.length, 'file')} imported and verified`}
          message='The originals stay on this device until you delete them in Recordings.'
        />
      )}
      <Section title='Computers'>
        {desktops.map(({ id, name }) => (
          <ListRow key={id} title={name} description={formatDesktopConnection(transportsByDeviceId[id])} />
        ))}
        {desktops.length === 0 && (
          <StatusMessage
            isBusy={!blockingProblem}
            title='No paired computers'
            message={`Start Tallycut on your computer, then click Pair beside ${quoteName(localDevice.name)}.`}
          />
        )}
      </Section>
      <Section title='This device'>
        <ListRow title={localDevice.name} description={formatShortId(localDevice.id)} />
        {addresses.map((address) => <ListRow key={address} title={address} />)}
        {addresses.length > 0 && (
          <AppText variant='caption' color='textSecondary'>
            Type the address on a computer that does not list this device.
          </AppText>
        )}
        {addresses.length === 0 && (
          <ListRow title='No network address' description='Join the computer’s Wi-Fi network, or use a cable.' />
        )}
      </Section>
    </Screen>
  )
}
