import Pencil from 'lucide-react-native/icons/pencil'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { MAX_NAME_LENGTH } from '#core/link/handshake/device-identity.js'
import { selectCameraStates } from '#core/shoot/session/camera-state.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { TextInputDialog } from '#views/components/common/text-input-dialog.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'
import { joinDetails } from '#views/texts/format.js'
import { CONNECTION_TEXTS, formatCameraStatus } from './camera-status-text.js'
import { selectDepartureText } from './departure-text.js'

export function MemberRow ({ member: { deviceId, slot, name, connection, isLocal } }) {
  const { membership } = useControllers()
  const camera = useSelector((state) => selectCameraStates(state).find((other) => other.deviceId === deviceId))
  const isRolling = useSelector(selectIsRolling)
  const departureText = useSelector((state) => selectDepartureText(state, { deviceId, slot, isLocal }))
  const [openDialog, setOpenDialog] = useState(null)
  const handleClose = () => setOpenDialog(null)

  function handleRename (newName) {
    handleClose()
    membership.renameMember(deviceId, newName)
  }

  return (
    <>
      <ListRow
        title={name}
        description={camera
          ? joinDetails(departureText, formatCameraStatus(camera))
          : `Remote · ${CONNECTION_TEXTS[connection]}`}
        leading={slot !== null && <SlotChip slot={slot} />}
        trailing={
          <View style={styles.actions}>
            <Button
              label={`Rename ${name}`}
              icon={Pencil}
              variant='plain'
              isIconOnly
              onPress={() => setOpenDialog('rename')}
            />
            {!isLocal && !(camera && isRolling) && (
              <Button
                label={`Remove ${name}`}
                icon={X}
                variant='plain'
                isIconOnly
                onPress={() => setOpenDialog('remove')}
              />
            )}
          </View>
        }
      />
      {openDialog === 'rename' && (
        <TextInputDialog
          title={slot === null ? 'Rename this Remote' : `Rename camera ${slot}`}
          label='Name'
          initialValue={name}
          maxLength={MAX_NAME_LENGTH}
          emptyErrorText='Type a name, such as Wide or Guest.'
          onSave={handleRename}
          onCancel={handleClose}
        />
      )}
      {openDialog === 'remove' && (
        <Dialog
          title={`Remove “${name}” from this shoot?`}
          message='Its recordings stay on it. Copies that it has not sent yet arrive when it joins again.'
          confirmLabel='Remove'
          isDestructive
          onConfirm={() => membership.removeMember(deviceId)}
          onCancel={handleClose}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', margin: -SPACING.sm }
})
