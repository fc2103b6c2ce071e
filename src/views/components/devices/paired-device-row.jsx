import { useState } from 'react'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatShortId, KIND_LABELS, quoteName } from '#views/texts/device-labels.js'
import { formatDate } from '#views/texts/format.js'

import { selectUnpairMessage } from './unpair-message.js'

export function PairedDeviceRow ({ device: { id, name, kind, pairedAt, trusted } }) {
  const { devices } = useControllers()
  const unpairMessage = useSelector((state) => selectUnpairMessage(state, id))
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const status = trusted ? `Trusted since ${formatDate(pairedAt)}` : 'Pair again in your next shoot'

  return (
    <View>
      <ListRow
        title={name}
        description={`${KIND_LABELS[kind]} · ${formatShortId(id)}\n${status}`}
        trailing={
          <Button label='Forget' aria-label={`Forget ${name}`} isCompact onPress={() => setIsDialogOpen(true)} />
        }
      />
      {isDialogOpen && (
        <Dialog
          title={`Forget ${quoteName(name)}?`}
          message={unpairMessage}
          confirmLabel='Forget'
          isDestructive
          onConfirm={() => devices.deleteTrustedDevice(id)}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  )
}
