import Lock from 'lucide-react-native/icons/lock'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { selectTierLimits } from '#core/device/entitlement/entitlement-slice.js'
import { selectHasUnsentClips } from '#core/library/transfers/outgoing-clips.js'
import { isWaitingForShoot, selectIncomingTransfers } from '#core/library/transfers/transfer-selectors.js'
import { selectLastShoot } from '#core/peers/membership/membership-slice.js'
import { Badge } from '#views/components/common/badge.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Screen, TAB_SCREEN_EDGES } from '#views/components/common/screen.jsx'
import { Section } from '#views/components/common/section.jsx'
import { ROLE_OPTIONS } from '#views/components/role-picker/role-options.js'
import { ShootHeader } from '#views/components/role-picker/shoot-header.jsx'
import { UpgradeDialog } from '#views/components/role-picker/upgrade-dialog.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatCount } from '#views/texts/format.js'

const formatShootTitle = ({ role, hostName, cameraCount }) =>
  `${ROLE_OPTIONS[role].title} with ${hostName ?? formatCount(cameraCount, 'camera')}`

function selectLastShootText (state) {
  const host = state.membership.lastShoot?.host
  if (host && selectHasUnsentClips(state, host.deviceId)) {
    return 'A copy is waiting. Open this on both devices to send it.'
  }
  const isWaiting = !host &&
    selectIncomingTransfers(state).some((transfer) =>
      transfer.take.status === 'receiving' && isWaitingForShoot(transfer))
  return isWaiting ? 'Copies are waiting. Open this on each device to get them.' : 'Reconnects on its own.'
}

export function ShootPage ({ navigation }) {
  const { membership } = useControllers()
  const { canLead } = useSelector(selectTierLimits)
  const lastShoot = useSelector(selectLastShoot)
  const lastShootText = useSelector(selectLastShootText)
  const deviceKind = useSelector((state) => selectLocalDevice(state).kind)
  const [isUpgradeOpen, setIsUpgradeOpen] = useState(false)
  const isLocked = (role) => role === 'lead' && !canLead

  function openRole (role, { isResumed } = {}) {
    if (isLocked(role)) return setIsUpgradeOpen(true)
    if (isResumed) membership.resumeLastShoot()
    navigation.navigate(ROLE_OPTIONS[role].routeName)
  }

  return (
    <Screen edges={TAB_SCREEN_EDGES}>
      <ShootHeader />
      {lastShoot && (
        <Section title='Last shoot'>
          <ListRow
            title={formatShootTitle(lastShoot)}
            description={lastShootText}
            onPress={() => openRole(lastShoot.role, { isResumed: true })}
          />
        </Section>
      )}
      <Section title={`Use this ${deviceKind} as`}>
        {Object.entries(ROLE_OPTIONS).map(([role, { title, description }]) => (
          <ListRow
            key={role}
            title={title}
            description={description}
            trailing={isLocked(role) && <Badge label='PRO' icon={Lock} />}
            onPress={() => openRole(role)}
          />
        ))}
      </Section>
      {isUpgradeOpen && <UpgradeDialog onClose={() => setIsUpgradeOpen(false)} />}
    </Screen>
  )
}
