import { useSelector } from 'react-redux'

import { selectTierLimits } from '#core/device/entitlement/entitlement-slice.js'
import { selectMembers } from '#core/peers/membership/membership-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Badge } from '#views/components/common/badge.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { CONNECTION_TEXTS } from '#views/components/role-screen/camera-status-text.js'
import { formatShortId, ROLE_LABELS } from '#views/texts/device-labels.js'
import { formatCount } from '#views/texts/format.js'

/** Who has joined this host, and in which slot. */
export function MemberList () {
  const members = useSelector(selectMembers)
  const { maxCameraCount } = useSelector(selectTierLimits)
  const cameraCount = members.filter(({ slot }) => slot !== null).length

  return (
    <Section title={`In this shoot · ${cameraCount} of ${formatCount(maxCameraCount, 'camera')}`}>
      {maxCameraCount === 1 && (
        <AppText color='textSecondary'>A second camera needs Pro, in Settings. Remotes are free.</AppText>
      )}
      {members.length === 0 && <AppText color='textSecondary'>Nobody has joined yet.</AppText>}
      {members.map(({ deviceId, role, slot, name, connection, isLocal }) => (
        <ListRow
          key={deviceId}
          title={name}
          description={isLocal ? 'This device' : `${CONNECTION_TEXTS[connection]} · ${formatShortId(deviceId)}`}
          leading={slot && <SlotChip slot={slot} />}
          trailing={!slot && <Badge label={ROLE_LABELS[role]} />}
        />
      ))}
    </Section>
  )
}
