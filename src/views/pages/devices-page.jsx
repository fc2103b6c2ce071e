import Pencil from 'lucide-react-native/icons/pencil'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectLocalDevice, selectTrustedDevices } from '#core/device/devices/devices-slice.js'
import { MAX_NAME_LENGTH } from '#core/link/handshake/device-identity.js'
import { Button } from '#views/components/common/button.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { Section } from '#views/components/common/section.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { TextInputDialog } from '#views/components/common/text-input-dialog.jsx'
import { PairedDeviceRow } from '#views/components/devices/paired-device-row.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatShortId, KIND_LABELS } from '#views/texts/device-labels.js'

export function DevicesPage () {
  const { devices } = useControllers()
  const { id, name, kind } = useSelector(selectLocalDevice)
  const trustedDevices = useSelector(selectTrustedDevices)
  const [isRenaming, setIsRenaming] = useState(false)

  function handleRename (newName) {
    setIsRenaming(false)
    devices.renameLocalDevice(newName)
  }

  return (
    <Screen title='Devices'>
      <Section title='This device'>
        <ListRow
          title={name}
          description={`${KIND_LABELS[kind]} · ${formatShortId(id)}`}
          trailing={<Button label='Rename this device' icon={Pencil} isIconOnly onPress={() => setIsRenaming(true)} />}
        />
      </Section>
      <Section title='Paired devices'>
        {trustedDevices.map((device) => <PairedDeviceRow key={device.id} device={device} />)}
        {trustedDevices.length === 0 && (
          <StatusMessage
            icon={Smartphone}
            title='No paired devices'
            message='Open Add a device on a Lead Camera or Deck, and Join a shoot on a Camera or Remote.'
          />
        )}
      </Section>
      {isRenaming && (
        <TextInputDialog
          title='Name that nearby devices see'
          label='Name'
          initialValue={name}
          maxLength={MAX_NAME_LENGTH}
          emptyErrorText='Type a name.'
          onSave={handleRename}
          onCancel={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  )
}
