import ListFilter from 'lucide-react-native/icons/list-filter'
import Unlink from 'lucide-react-native/icons/unlink'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { SPACING } from '#views/styles/tokens.js'
import { formatDesktopConnection } from '#views/texts/desktop-texts.js'
import { formatShortId, quoteName } from '#views/texts/device-labels.js'

import { CompanionAlert } from './companion-alert.jsx'
import { runAction } from './companion-api.js'

export function PhoneRow ({
  phone: { deviceId, name, isKnown, isPaired, isFound, transport, problem },
  isSelected,
  onSelect
}) {
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const status = isPaired ? formatDesktopConnection(transport) : 'Not paired'

  function deletePhone () {
    setIsDialogOpen(false)
    runAction('deletePhone', deviceId)
  }

  const buttons = (
    <View style={styles.buttons}>
      {isFound && !isPaired && (
        <Button
          label='Pair'
          aria-label={`Pair ${name}`}
          variant='primary'
          onPress={() => runAction('startPairing', deviceId)}
        />
      )}
      {isPaired && (
        <Button
          label={`Show only takes on ${name}`}
          icon={ListFilter}
          isIconOnly
          isSelected={isSelected}
          onPress={onSelect}
        />
      )}
      {isKnown && <Button label={`Forget ${name}`} icon={Unlink} isIconOnly onPress={() => setIsDialogOpen(true)} />}
    </View>
  )

  return (
    <>
      <ListRow title={name} description={`${status} · ${formatShortId(deviceId)}`} trailing={buttons} />
      {problem && <CompanionAlert problem={problem} />}
      {isDialogOpen && (
        <Dialog
          title={`Forget ${quoteName(name)}?`}
          message='It needs a new code to connect again. Imported files are kept.'
          confirmLabel='Forget'
          isDestructive
          onConfirm={deletePhone}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm }
})
