import { useSelector } from 'react-redux'

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { isComparingCodes, selectNearbyHosts } from '#core/peers/pairing/pairing-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { Section } from '#views/components/common/section.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { ConfirmationScreen } from '#views/components/pairing/confirmation-screen.jsx'
import { ConnectingScreen } from '#views/components/pairing/connecting-screen.jsx'
import { HostRow } from '#views/components/pairing/host-row.jsx'
import { PairingProblems } from '#views/components/pairing/pairing-problems.jsx'
import { usePairingScreen } from '#views/components/pairing/use-pairing-screen.js'
import { formatShortId, quoteName } from '#views/texts/device-labels.js'

const TITLE = 'Join a shoot'

export function JoinPairingPage () {
  const pairingState = usePairingScreen()
  const localDevice = useSelector(selectLocalDevice)
  const hosts = useSelector(selectNearbyHosts)

  if (isComparingCodes(pairingState)) return <ConfirmationScreen title={TITLE} pairingState={pairingState} />
  if (['connecting', 'queued'].includes(pairingState.phase)) {
    return <ConnectingScreen title={TITLE} pairingState={pairingState} />
  }

  return (
    <Screen title={TITLE}>
      <PairingProblems>
        <Section title='Pick your host'>
          {hosts.map((host) => <HostRow key={host.deviceId} host={host} />)}
          {hosts.length === 0 && (
            <StatusMessage
              isBusy
              title='Looking for hosts'
              message='On the device that runs the shoot, open Lead Camera or Deck, then Add a device.'
            />
          )}
        </Section>
        <AppText variant='caption' color='textSecondary'>
          This device: {quoteName(localDevice.name)}, {formatShortId(localDevice.id)}
        </AppText>
      </PairingProblems>
    </Screen>
  )
}
