import { useSelector } from 'react-redux'

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { selectTierLimits } from '#core/device/entitlement/entitlement-slice.js'
import { selectMembers, selectRole } from '#core/peers/membership/membership-slice.js'
import { isComparingCodes, selectNearbyJoiners } from '#core/peers/pairing/pairing-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { Section } from '#views/components/common/section.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { formatSpokenCode, HostCode } from '#views/components/pairing/code-display.jsx'
import { ConfirmationScreen } from '#views/components/pairing/confirmation-screen.jsx'
import { PairingProblems } from '#views/components/pairing/pairing-problems.jsx'
import { usePairingScreen } from '#views/components/pairing/use-pairing-screen.js'
import { formatShortId, formatUpdateHint, ROLE_LABELS } from '#views/texts/device-labels.js'
import { formatCount, joinDetails } from '#views/texts/format.js'

const TITLE = 'Add a device'

export function HostPairingPage () {
  const pairingState = usePairingScreen()
  const { hostCode } = pairingState
  const localRole = useSelector(selectRole)
  const localDevice = useSelector(selectLocalDevice)
  const nearbyDevices = useSelector(selectNearbyJoiners)

  if (isComparingCodes(pairingState)) return <ConfirmationScreen title={TITLE} pairingState={pairingState} />

  return (
    <Screen title={TITLE}>
      <PairingProblems>
        <ListRow
          title={localDevice.name}
          description={`${ROLE_LABELS[localRole]} · ${formatShortId(localDevice.id)}`}
          trailing={hostCode && (
            <HostCode code={hostCode} accessible role='img' aria-label={`Host code: ${formatSpokenCode(hostCode)}`} />
          )}
        />
        <AppText>On the other device, open Camera or Remote, tap Join a shoot and pick this host.</AppText>
        <CameraCount />
        <Section title='Nearby devices'>
          {nearbyDevices.length === 0 && <StatusMessage isBusy message='Looking for devices' />}
          {nearbyDevices.map((device) => (
            <ListRow key={device.deviceId} title={device.name} description={describeJoiner(device)} />
          ))}
        </Section>
      </PairingProblems>
    </Screen>
  )
}

function CameraCount () {
  const cameraCount = useSelector(selectMembers).filter(({ slot }) => slot !== null).length
  const { maxCameraCount } = useSelector(selectTierLimits)

  return (
    <AppText color='textSecondary'>
      {cameraCount} of {formatCount(maxCameraCount, 'camera')} in this shoot.
      {maxCameraCount === 1 && ' A second needs Pro, in Settings. Remotes are free.'}
    </AppText>
  )
}

function describeJoiner ({ deviceId, role, isTrusted, versionMismatch }) {
  const summary = joinDetails(ROLE_LABELS[role], formatShortId(deviceId), isTrusted && 'Paired')
  return versionMismatch ? `${summary}\n${formatUpdateHint(versionMismatch)}` : summary
}
