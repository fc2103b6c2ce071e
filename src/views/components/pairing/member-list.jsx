import Pencil from 'lucide-react-native/icons/pencil'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectTierLimits } from '#core/entitlement/entitlement-slice.js'
import { selectMembers } from '#core/membership/membership-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { RenameDialog } from '#views/components/devices/rename-dialog.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'
import { formatShortId, quoteName, ROLE_LABELS } from '#views/texts/device-labels.js'
import { formatCount } from '#views/texts/format.js'

const CONNECTION_LABELS = { connecting: 'Connecting', connected: 'Connected', lost: 'Lost' }

function MemberRow ({ member: { deviceId, role, slot, name, connection, isLocal } }) {
  const { membership } = useControllers()
  const [dialog, setDialog] = useState(null)
  const closeDialog = () => setDialog(null)
  const status = isLocal ? 'This device' : `${CONNECTION_LABELS[connection]} · ${formatShortId(deviceId)}`

  const actions = (
    <View style={styles.actions}>
      <Button label={`Rename ${name}`} icon={Pencil} variant='plain' isIconOnly onPress={() => setDialog('rename')} />
      {!isLocal && <Button label={`Remove ${name}`} icon={X} variant='plain' isIconOnly onPress={() => setDialog('remove')} />}
    </View>
  )

  return (
    <View>
      <ListRow
        title={name}
        description={slot ? status : `${ROLE_LABELS[role]} · ${status}`}
        leading={slot && <SlotChip slot={slot} />}
        trailing={actions}
      />
      {dialog === 'rename' && (
        <RenameDialog
          title='Name in this shoot'
          name={name}
          onRename={(newName) => membership.renameMember(deviceId, newName)}
          onClose={closeDialog}
        />
      )}
      {dialog === 'remove' && (
        <Dialog
          title={`Remove ${quoteName(name)}?`}
          message='It leaves this shoot and stays paired. Copies that it has not sent yet arrive when it joins again.'
          confirmLabel='Remove'
          isDestructive
          onConfirm={() => membership.removeMember(deviceId)}
          onCancel={closeDialog}
        />
      )}
    </View>
  )
}

/** Who has joined this host, and in which slot. */
export function MemberList () {
  const members = useSelector(selectMembers)
  const { maxCameraCount } = useSelector(selectTierLimits)
  const cameraCount = members.filter(({ slot }) => slot !== null).length

  return (
    <Section title={`In this shoot · ${cameraCount} of ${formatCount(maxCameraCount, 'camera')}`}>
      {members.length === 0 && <AppText color='textSecondary'>Nobody has joined yet.</AppText>}
      {members.map((member) => <MemberRow key={member.deviceId} member={member} />)}
    </Section>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', margin: -SPACING.sm }
})
