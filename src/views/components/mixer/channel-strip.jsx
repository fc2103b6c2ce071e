import { View } from 'react-native'

import { MAX_VOLUME } from '#core/realtime/mixer/mixer-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { OptionGroup } from '#views/components/common/option-group.jsx'
import { SliderField } from '#views/components/common/slider-field.jsx'
import { DeviceSummary } from '#views/components/role-screen/device-summary.jsx'
import { LevelMeter } from '#views/components/role-screen/level-meter.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/tokens.js'

const ROUTE_OPTIONS = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
  { value: 'own', label: 'Own output' }
]
const LINK_PROBLEM_TEXTS = { lost: 'Not connected', bluetooth: 'Bluetooth only', unsupported: 'Needs update' }

function getMixText ({ enabled, isSolo, isSelected, canPlay }) {
  if (isSelected && !canPlay) return 'Paused'
  if (isSelected) return isSolo ? 'On, alone' : 'On'
  return enabled ? 'Off during solo' : 'Off'
}

function getWarningText (channel) {
  const { linkState, hasAudio, cameraState } = channel
  if (linkState !== 'ready') return LINK_PROBLEM_TEXTS[linkState]
  if (cameraState === 'stopped') return `Not recording · ${hasAudio ? getMixText(channel) : 'No sound'}`
  return hasAudio ? null : 'No sound'
}

/** One camera's controls. `channel` is an entry of `selectMixerChannels`. */
export function ChannelStrip ({ channel }) {
  const styles = useStyles()
  const colors = useColors()
  const { mixer } = useControllers()
  const { slot, name, volume, route, secondOutput } = channel
  const warningText = getWarningText(channel)

  return (
    <View role='group' aria-label={`Microphone ${slot}`} style={styles.strip}>
      <DeviceSummary
        slot={slot}
        name={name}
        detail={warningText ?? getMixText(channel)}
        isWarning={Boolean(warningText)}
        action={<MuteButtons channel={channel} />}
      />
      <LevelMeter slot={slot} color={colors.slotColors[slot - 1]} style={styles.meter} />
      <View style={styles.controls}>
        <View style={styles.control}>
          <SliderField
            label='Volume'
            aria-label={`Volume of camera ${slot}`}
            value={volume}
            minimum={0}
            maximum={MAX_VOLUME}
            onChange={(value) => mixer.setVolume(slot, value)}
          />
        </View>
        <View style={styles.control}>
          <OptionGroup
            label={`Route of camera ${slot}`}
            options={ROUTE_OPTIONS}
            value={route}
            onChange={(value) => mixer.setRoute(slot, value)}
          />
        </View>
      </View>
      {route === 'own' && (
        <AppText variant='caption' color={secondOutput ? 'textSecondary' : 'warning'}>
          {secondOutput
            ? `Plays alone on ${secondOutput.name}.`
            : 'No second output is free, so it plays in both ears.'}
        </AppText>
      )}
    </View>
  )
}

function MuteButtons ({ channel: { slot, enabled, isSolo } }) {
  const styles = useStyles()
  const { mixer } = useControllers()
  const muteLabel = enabled ? 'Mute' : 'Unmute'

  return (
    <>
      <Button
        label={muteLabel}
        aria-label={`${muteLabel} camera ${slot}`}
        variant={enabled ? 'primary' : 'secondary'}
        isCompact
        style={styles.muteButton}
        onPress={() => mixer.setEnabled(slot, !enabled)}
      />
      <Button
        label='Solo'
        aria-label={`Solo camera ${slot}`}
        isCompact
        isSelected={isSolo}
        onPress={() => mixer.setSoloSlot(isSolo ? null : slot)}
      />
    </>
  )
}

const useStyles = createStylesHook((colors) => ({
  strip: { gap: SPACING.sm, paddingTop: SPACING.sm, borderTopWidth: BORDER_WIDTH, borderColor: colors.border },
  muteButton: { flexGrow: 1, minWidth: 80, marginRight: SPACING.xs },
  meter: { height: SPACING.sm, backgroundColor: colors.surfaceRaised },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  control: { flexGrow: 1, flexBasis: 200 }
}))
