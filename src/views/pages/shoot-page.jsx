import Lock from 'lucide-react-native/icons/lock'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { selectTierLimits } from '#core/device/entitlement/entitlement-slice.js'
import { isWaitingForShoot, selectIncomingTransfers } from '#core/library/transfers/transfer-selectors.js'
import { selectLastShoot } from '#core/peers/membership/membership-slice.js'
import { Badge } from '#views/components/common/badge.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Screen, TAB_SCREEN_EDGES } from '#views/components/common/screen.jsx'
import { Section } from '#views/components/common/section.jsx'
import { ROLE_OPTIONS } from '#views/components/role-picker/role-options.js'
import { SetupGuide } from '#views/components/role-picker/setup-guide.jsx'
import { ShootHeader } from '#views/components/role-picker/shoot-header.jsx'
import { UpgradeDialog } from '#views/components/role-picker/upgrade-dialog.jsx'
import { PendingHostList } from '#views/components/transfers/pending-host-list.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatCount } from '#views/texts/format.js'

function formatShootTitle ({ role, hostName, cameraCount }) {
  const hasOtherCameras = cameraCount > (role === 'lead' ? 1 : 0)
  const members = hasOtherCameras ? formatCount(cameraCount, 'camera') : 'a Remote'
  return `${ROLE_OPTIONS[role].title} with ${hostName ?? members}`
}

function selectLastShootText (state) {
  const isWaiting = !state.membership.lastShoot?.host &&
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
      {!lastShoot && <SetupGuide canLead={canLead} />}
      {lastShoot && (
        <Section title='Last shoot'>
          <ListRow
            title={formatShootTitle(lastShoot)}
            description={lastShootText}
            onPress={() => openRole(lastShoot.role, { isResumed: true })}
          />
        </Section>
      )}
      <PendingHostList />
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
