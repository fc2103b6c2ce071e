import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'

/** An imported LUT, with what it does to six typical colours. */
export function LutRow ({ lut: { id, name, title, size, swatchColours } }) {
  const { luts } = useControllers()
  const [isConfirming, setIsConfirming] = useState(false)

  function deleteLut () {
    setIsConfirming(false)
    luts.deleteLut(id)
  }

  return (
    <>
      <ListRow
        title={name}
        description={title && title !== name ? `Size ${size} · ${title}` : `Size ${size}`}
        leading={
          <View style={styles.swatches}>
            {swatchColours.map((backgroundColor, index) => (
              <View key={index} style={[styles.swatch, { backgroundColor }]} />
            ))}
          </View>
        }
        trailing={<Button label={`Delete ${name}`} icon={Trash2} isIconOnly onPress={() => setIsConfirming(true)} />}
      />
      {isConfirming && (
        <Dialog
          title='Delete this LUT?'
          message={`“${name}” is removed from Tallycut. Your recordings and the original file stay as they are.`}
          confirmLabel='Delete'
          isDestructive
          onConfirm={deleteLut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  swatches: { width: 3 * SPACING.md, flexDirection: 'row', flexWrap: 'wrap' },
  swatch: { width: SPACING.md, height: SPACING.lg }
})
