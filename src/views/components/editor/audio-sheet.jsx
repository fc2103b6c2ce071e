import { View } from 'react-native'

import { getAudioSlot, getMixLevel, MAX_MIX_LEVEL } from '#core/editing/editor/audio-sources.js'
import { isLoudnessNormalized } from '#core/library/takes/take.js'
import { OptionGroup } from '#views/components/common/option-group.jsx'
import { Section } from '#views/components/common/section.jsx'
import { Sheet } from '#views/components/common/sheet.jsx'
import { SliderField } from '#views/components/common/slider-field.jsx'
import { ToggleRow } from '#views/components/common/toggle-row.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

import { AudioDelayRow } from './audio-delay.jsx'

const MIX_LEVEL_STEP = 5

/** `clips` are the take's playable ones. */
export function AudioSheet ({ take, clips, cameras, onClose }) {
  const { editor } = useControllers()
  const { id: takeId, soundMode, soundCameraSlot, mixLevels } = take
  const cameraOptions = cameras
    .filter(({ slot }) => clips.some((clip) => clip.slot === slot))
    .map(({ slot, name }) => ({ value: slot, label: `${slot} · ${name}` }))

  return (
    <Sheet title='Sound' onClose={onClose}>
      {soundMode === 'single' && (
        <Section title='Sound camera'>
          <OptionGroup
            label='Sound camera'
            options={cameraOptions}
            value={getAudioSlot({ soundCameraSlot, clips })}
            onChange={(slot) => editor.setSoundSlot(takeId, slot)}
          />
        </Section>
      )}
      {soundMode === 'mix' && (
        <Section title='Mix levels'>
          {cameraOptions.map(({ value: slot, label }) => (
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
        </Section>
      )}
      <View>
        <ToggleRow
          title='Even out the sound'
          description='Matches the microphones, and makes the video as loud as others online.'
          value={isLoudnessNormalized(take)}
          onChange={(isOn) => editor.setLoudnessNormalized(takeId, isOn)}
        />
        {clips.filter(({ hasBluetoothMic }) => hasBluetoothMic)
          .map((clip) => <AudioDelayRow key={clip.id} take={take} clip={clip} />)}
      </View>
    </Sheet>
  )
}
