import Lock from 'lucide-react-native/icons/lock'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectLocalDevice } from '#core/devices/devices-slice.js'
import { selectTierLimits } from '#core/entitlement/entitlement-slice.js'
import { selectLastShoot } from '#core/membership/membership-slice.js'
import { Badge } from '#views/components/common/badge.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Screen, TAB_SCREEN_EDGES } from '#views/components/common/screen.jsx'
import { Section } from '#views/components/common/section.jsx'
import { ROLE_OPTIONS } from '#views/components/shoot/role-options.js'
import { ShootHeader } from '#views/components/shoot/shoot-header.jsx'
import { UpgradeDialog } from '#views/components/shoot/upgrade-dialog.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatCount } from '#views/texts/format.js'

export function ShootPage ({ navigation }) {
  const { membership } = useControllers()
  const { canLead } = useSelector(selectTierLimits)
  const lastShoot = useSelector(selectLastShoot)
  const deviceKind = useSelector((state) => selectLocalDevice(state)?.kind ?? 'phone')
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
            title={`${ROLE_OPTIONS[lastShoot.role].title} with ${lastShoot.hostName ?? formatCount(lastShoot.cameraCount, 'camera')}`}
            description='Reconnects on its own.'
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
