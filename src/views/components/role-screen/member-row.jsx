import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Pencil from 'lucide-react-native/icons/pencil'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { SLOTS } from '#core/foundation/common/slots.js'
import { MAX_NAME_LENGTH } from '#core/link/handshake/device-identity.js'
import { selectLocalSlot } from '#core/peers/membership/membership-slice.js'
import { selectCameraStates } from '#core/shoot/session/camera-state.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { TextInputDialog } from '#views/components/common/text-input-dialog.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { quoteName } from '#views/texts/device-labels.js'
import { joinDetails } from '#views/texts/format.js'

import { CONNECTION_TEXTS, getStateText } from './camera-status-text.js'
import { selectDepartureText } from './departure-text.js'
import { DeviceCard } from './device-summary.jsx'

const MOVES = [{ direction: 'up', icon: ArrowUp, offset: -1 }, { direction: 'down', icon: ArrowDown, offset: 1 }]
const ACTION_PROPS = { variant: 'plain', isIconOnly: true }

/** A member in the host's Shoot setup. A camera cannot be moved or removed during a take, and a Lead never can. */
export function MemberRow ({ member: { deviceId, slot, name, connection, isLocal } }) {
  const { membership } = useControllers()
  const camera = useSelector((state) => selectCameraStates(state).find((other) => other.deviceId === deviceId))
  const isRolling = useSelector(selectIsRolling)
  const departureText = useSelector((state) => selectDepartureText(state, { deviceId, slot, isLocal }))
  const [openDialog, setOpenDialog] = useState(null)
  const handleClose = () => setOpenDialog(null)
  const isFixed = isLocal || (slot !== null && isRolling)
  const statusTexts = camera ? [getStateText(camera), departureText] : ['Remote', CONNECTION_TEXTS[connection]]

  function handleRename (newName) {
    handleClose()
    membership.renameMember(deviceId, newName)
  }

  return (
    <>
      <DeviceCard
        slot={slot}
        name={name}
        detail={joinDetails(...statusTexts)}
        action={
          <>
            {!isFixed && slot !== null && <MoveButtons deviceId={deviceId} slot={slot} name={name} />}
            <Button {...ACTION_PROPS} label={`Rename ${name}`} icon={Pencil} onPress={() => setOpenDialog('rename')} />
            {!isFixed && (
              <Button {...ACTION_PROPS} label={`Remove ${name}`} icon={X} onPress={() => setOpenDialog('remove')} />
            )}
          </>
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
          title={`Remove ${quoteName(name)}?`}
          message={slot === null
            ? 'It stays paired, so it can join again without a code.'
            : 'Its recordings stay on it. Copies that it has not sent yet arrive when it joins again.'}
          confirmLabel='Remove'
          isDestructive
          onConfirm={() => membership.removeMember(deviceId)}
          onCancel={handleClose}
        />
      )}
    </>
  )
}

function MoveButtons ({ deviceId, slot, name }) {
  const { membership } = useControllers()
  const localSlot = useSelector(selectLocalSlot)

  return MOVES.map(({ direction, icon, offset }) => (
    <Button
      key={direction}
      {...ACTION_PROPS}
      label={`Move ${name} ${direction}`}
      icon={icon}
      disabled={!SLOTS.includes(slot + offset) || slot + offset === localSlot}
      onPress={() => membership.moveCamera(deviceId, slot + offset)}
    />
  ))
}
