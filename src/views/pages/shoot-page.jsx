import Lock from 'lucide-react-native/icons/lock'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { selectTier, selectTierLimits } from '#core/device/entitlement/entitlement-slice.js'
import { isWaitingForShoot, selectIncomingTransfers } from '#core/library/transfers/transfer-selectors.js'
import { selectLastShoot } from '#core/peers/membership/membership-slice.js'
import { Badge } from '#views/components/common/badge.jsx'
import { Columns } from '#views/components/common/columns.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { TabScreen } from '#views/components/common/tab-screen.jsx'
import { TallyMark } from '#views/components/common/tally-mark.jsx'
import { ROLE_OPTIONS } from '#views/components/role-picker/role-options.js'
import { SetupGuide } from '#views/components/role-picker/setup-guide.jsx'
import { UpgradeDialog } from '#views/components/role-picker/upgrade-dialog.jsx'
import { PendingHostList } from '#views/components/transfers/pending-host-list.jsx'
import { useIsTablet } from '#views/hooks/use-is-tablet.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'
import { formatCount } from '#views/texts/format.js'

function formatShootTitle ({ role, hostName, cameraCount }) {
  const hasOtherCameras = cameraCount > (role === 'lead' ? 1 : 0)
  const members = hasOtherCameras ? formatCount(cameraCount, 'camera') : 'a Remote'
  return `${ROLE_OPTIONS[role].title} with ${hostName ?? members}`
}

const WAITING_TEXT = 'Copies are waiting. Open this on each device to get them.'

const selectHasWaitingProxies = (state) => !state.membership.lastShoot?.host &&
  selectIncomingTransfers(state).some((transfer) => transfer.take.status === 'receiving' && isWaitingForShoot(transfer))

export function ShootPage ({ navigation }) {
  const { membership } = useControllers()
  const { canLead } = useSelector(selectTierLimits)
  const tierLabel = useSelector(selectTier) === 'free' ? 'FREE' : 'PRO'
  const isTablet = useIsTablet()
  const lastShoot = useSelector(selectLastShoot)
  const hasWaitingProxies = useSelector(selectHasWaitingProxies)
  const deviceKind = useSelector((state) => selectLocalDevice(state).kind)
  const [isUpgradeOpen, setIsUpgradeOpen] = useState(false)
  const isLocked = (role) => role === 'lead' && !canLead

  function openRole (role, { isResumed } = {}) {
    // The proxies of a take can be collected after Pro has ended.
    const ignoresTier = isResumed && hasWaitingProxies
    if (isLocked(role) && !ignoresTier) return setIsUpgradeOpen(true)
    if (isResumed) membership.resumeLastShoot({ ignoresTier })
    navigation.navigate(ROLE_OPTIONS[role].routeName)
  }

  return (
    <TabScreen title='Tallycut' titleMark={<TallyMark />} headerAction={<Badge label={tierLabel} />}>
      {lastShoot && (
        <Section title='Last shoot'>
          <ListRow
            title={formatShootTitle(lastShoot)}
            description={hasWaitingProxies ? WAITING_TEXT : 'Reconnects on its own.'}
            onPress={() => openRole(lastShoot.role, { isResumed: true })}
          />
        </Section>
      )}
      <PendingHostList />
      <Section title={`Use this ${deviceKind} as`}>
        <Columns gap={SPACING.sm}>
          {Object.entries(ROLE_OPTIONS).map(([role, { title, description }]) => (
            <ListRow
              key={role}
              title={title}
              description={description}
              trailing={isLocked(role) && <Badge label='PRO' icon={Lock} />}
              style={[styles.role, isTablet && styles.tabletRole]}
              onPress={() => openRole(role)}
            />
          ))}
        </Columns>
      </Section>
      {!lastShoot && <SetupGuide canLead={canLead} />}
      {isUpgradeOpen && <UpgradeDialog onClose={() => setIsUpgradeOpen(false)} />}
    </TabScreen>
  )
}

const styles = StyleSheet.create({
  role: { flexGrow: 1 },
  tabletRole: { minHeight: 160 }
})
