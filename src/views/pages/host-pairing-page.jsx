import { useSelector } from 'react-redux'

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { selectRole } from '#core/peers/membership/membership-slice.js'
import { isComparingCodes, selectNearbyJoiners } from '#core/peers/pairing/pairing-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Badge } from '#views/components/common/badge.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { Section } from '#views/components/common/section.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { formatSpokenCode, HostCode } from '#views/components/pairing/code-display.jsx'
import { ConfirmationScreen } from '#views/components/pairing/confirmation-screen.jsx'
import { MemberList } from '#views/components/pairing/member-list.jsx'
import { PairingProblems } from '#views/components/pairing/pairing-problems.jsx'
import { usePairingScreen } from '#views/components/pairing/use-pairing-screen.js'
import { formatShortId, formatUpdateHint, ROLE_LABELS } from '#views/texts/device-labels.js'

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
        {!pairingState.problem && <AppText role='heading' variant='title'>On the other device</AppText>}
        <AppText color='textSecondary'>
          Open Camera or Remote, tap Join a shoot, and pick this host. A new device then shows a code to confirm.
        </AppText>
        <ListRow
          title={localDevice.name}
          description={`${ROLE_LABELS[localRole]} · ${formatShortId(localDevice.id)}`}
          trailing={hostCode && (
            <HostCode code={hostCode} accessible role='img' aria-label={`Host code: ${formatSpokenCode(hostCode)}`} />
          )}
        />
        <Section title='Nearby devices'>
          {nearbyDevices.length === 0 && <StatusMessage isBusy message='Looking for devices' />}
          {nearbyDevices.map(({ deviceId, name, role, isTrusted, versionMismatch }) => (
            <ListRow
              key={deviceId}
              title={name}
              description={[
                `${ROLE_LABELS[role]} · ${formatShortId(deviceId)}`,
                versionMismatch && formatUpdateHint(versionMismatch)
              ].filter(Boolean).join('\n')}
              trailing={<Badge label={isTrusted ? 'Paired' : 'New'} />}
            />
          ))}
        </Section>
      </PairingProblems>
      <MemberList />
    </Screen>
  )
}
