import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { selectPlayableClips } from '#core/editing/editor/editor-selectors.js'
import { Button } from '#views/components/common/button.jsx'
import { OptionGroup } from '#views/components/common/option-group.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'

import { AudioSheet } from './audio-sheet.jsx'

const MODE_OPTIONS = [
  { value: 'single', label: 'One' },
  { value: 'follow', label: 'Follow picture' },
  { value: 'mix', label: 'Mix' }
]
const SHEET_BUTTON_LABELS = { single: 'Sound camera', follow: 'Sound options', mix: 'Mix levels' }

export function AudioSection ({ take, cameras }) {
  const { audioAlignment, editor } = useControllers()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { id: takeId, soundMode } = take
  const clips = selectPlayableClips(take)

  // The audio of a vault take can be read only while the Editor has it open.
  useEffect(() => {
    const abortController = new AbortController()
    audioAlignment.correctTake(takeId, { signal: abortController.signal })
    return () => abortController.abort()
  }, [audioAlignment, takeId, clips.length])

  return (
    <View style={styles.row}>
      <View style={styles.modes}>
        <OptionGroup
          label='Sound'
          options={MODE_OPTIONS}
          value={soundMode}
          onChange={(mode) => editor.setSoundMode(takeId, mode)}
        />
      </View>
      <Button
        label={SHEET_BUTTON_LABELS[soundMode]}
        icon={SlidersHorizontal}
        isIconOnly
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AudioSheet take={take} clips={clips} cameras={cameras} onClose={() => setIsSheetOpen(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  modes: { flex: 1 }
})
