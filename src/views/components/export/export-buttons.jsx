import Crop from 'lucide-react-native/icons/crop'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectExport, selectIsExportBusy } from '#core/editing/export/export-slice.js'
import { Button } from '#views/components/common/button.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

/** Export starts the whole video at once. With a range selected from `anchorFrame`, it offers the options instead. */
export function ExportButtons ({ composition, playback, anchorFrame }) {
  const { exporter } = useControllers()
  const isBusy = useSelector((state) => selectIsExportBusy(state) && selectExport(state).takeId === composition.id)

  function openOptions () {
    playback.pause()
    const { frame } = playback.getState()
    const range = anchorFrame === null
      ? null
      : { startFrame: Math.min(frame, anchorFrame), endFrame: Math.max(frame, anchorFrame) + 1 }
    exporter.openOptions(composition.id, { range })
  }

  function startExport () {
    playback.pause()
    exporter.startExport(composition.id)
  }

  return (
    <View style={styles.row}>
      <Button label='Export options' icon={Crop} variant='plain' isIconOnly disabled={isBusy} onPress={openOptions} />
      <Button
        label='Export'
        variant='primary'
        isCompact
        isBusy={isBusy}
        onPress={anchorFrame === null ? startExport : openOptions}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' }
})
