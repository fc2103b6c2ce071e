import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { selectPlayableClips } from '#core/editing/editor/editor-selectors.js'
import { getMixLevel, getAudioSlot, MAX_MIX_LEVEL } from '#core/editing/editor/audio-sources.js'
import { Button } from '#views/components/common/button.jsx'
import { OptionGroup } from '#views/components/common/option-group.jsx'
import { Section } from '#views/components/common/section.jsx'
import { Sheet } from '#views/components/common/sheet.jsx'
import { SliderField } from '#views/components/common/slider-field.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'

const MODE_OPTIONS = [
  { value: 'single', label: 'One' },
  { value: 'follow', label: 'Follow picture' },
  { value: 'mix', label: 'Mix' }
]
const MIX_LEVEL_STEP = 5

export function AudioSection ({ take, cameras }) {
  const { editor } = useControllers()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { id: takeId, soundMode, soundCameraSlot, mixLevels } = take
  const clips = selectPlayableClips(take)
  const audioSlot = getAudioSlot({ soundCameraSlot, clips })
  const sheetTitle = soundMode === 'mix' ? 'Mix levels' : 'Sound camera'
  const cameraOptions = cameras
    .filter(({ slot }) => clips.some((clip) => clip.slot === slot))
    .map(({ slot, name }) => ({ value: slot, label: `${slot} · ${name}` }))

  return (
    <Section title={soundMode === 'single' ? `Sound · camera ${audioSlot}` : 'Sound'}>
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
          label={sheetTitle}
          icon={SlidersHorizontal}
          isIconOnly
          disabled={soundMode === 'follow'}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && (
        <Sheet title={sheetTitle} isPanel onClose={() => setIsSheetOpen(false)}>
          {soundMode === 'single' && (
            <OptionGroup
              label={sheetTitle}
              options={cameraOptions}
              value={audioSlot}
              onChange={(slot) => editor.setSoundSlot(takeId, slot)}
            />
          )}
          {soundMode === 'mix' && cameraOptions.map(({ value: slot, label }) => (
            <SliderField
              key={slot}
              label={label}
              value={getMixLevel(mixLevels, slot)}
              minimum={0}
              maximum={MAX_MIX_LEVEL}
              step={MIX_LEVEL_STEP}
              onChange={(level) => editor.setMixLevel(takeId, slot, Math.round(level))}
            />
          ))}
        </Sheet>
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  modes: { flex: 1 }
})
