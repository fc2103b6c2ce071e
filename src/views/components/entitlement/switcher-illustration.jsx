import { useWindowDimensions, View } from 'react-native'
import Svg, { Circle, Path, Rect } from 'react-native-svg'

import { SLOTS } from '#core/foundation/common/slots.js'
import { VIDEO_ASPECT_RATIO } from '#core/foundation/services/camera-settings.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { createStylesHook, SchemeContext, useColors } from '#views/styles/theme.js'
import { getCardStyle, SPACING } from '#views/styles/tokens.js'

const LABEL = 'The Lead Camera’s switcher: four live previews above four numbered buttons, with camera 2 on air'
const ON_AIR_SLOT = 2
// In dp. In a lower window, the large preview would push the price out of view.
const MIN_WINDOW_HEIGHT_FOR_PROGRAM = 700
// Each camera's crop of one scene: wide, each speaker, and both.
const VIEW_BOXES = ['0 0 160 90', '18 20 64 36', '78 22 64 36', '24 16 112 63']

function ScenePreview ({ slot, style }) {
  const styles = useStyles()
  const colors = useColors()

  return (
    <View style={[styles.preview, slot === ON_AIR_SLOT && styles.onAirFrame, style]}>
      <Svg width='100%' height='100%' viewBox={VIEW_BOXES[slot - 1]} preserveAspectRatio='xMidYMid slice'>
        <Rect width={160} height={90} fill={colors.surfacePressed} />
        <Path d='M68 12h11v13H68zM81 12h11v13H81zM68 27h11v13H68zM81 27h11v13H81z' fill={colors.text} opacity={0.2} />
        <Circle cx={50} cy={35} r={8} fill={colors.text} />
        <Path d='M34 72V57q0-12 16-12t16 12v15z' fill={colors.textSecondary} />
        <Circle cx={110} cy={37} r={8} fill={colors.textSecondary} />
        <Path d='M95 72V59q0-12 15-12t15 12v13z' fill={colors.text} />
        <Path d='M18 68h124v5H18zM28 73h4v17h-4zM128 73h4v17h-4zM77 52h6v10h-2v6h-2v-6h-2z' fill={colors.surface} />
      </Svg>
    </View>
  )
}

function SwitcherPanel () {
  const styles = useStyles()
  const hasProgram = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_PROGRAM

  return (
    <View accessible role='img' aria-label={LABEL} style={styles.panel}>
      {hasProgram && <ScenePreview slot={ON_AIR_SLOT} style={styles.program} />}
      <View aria-hidden style={styles.row}>
        {SLOTS.map((slot) => (
          <View key={slot} style={styles.column}>
            <ScenePreview slot={slot} />
            <View style={[styles.button, slot === ON_AIR_SLOT && styles.onAirButton]}>
              <SlotChip slot={slot} />
              <AppText variant='label' color={slot === ON_AIR_SLOT ? 'onTally' : 'text'} maxFontSizeMultiplier={1}>
                {slot === ON_AIR_SLOT ? 'On air' : 'Rec'}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  )
}

/** A drawing of the Lead's switcher during a take. It is dark in both schemes, as the Lead's screen is. */
export function SwitcherIllustration () {
  return <SchemeContext value='dark'><SwitcherPanel /></SchemeContext>
}

const useStyles = createStylesHook((colors) => ({
  panel: { ...getCardStyle(colors), gap: SPACING.sm, padding: SPACING.sm, backgroundColor: colors.surface },
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1, gap: SPACING.xs },
  preview: { ...getCardStyle(colors), aspectRatio: VIDEO_ASPECT_RATIO, overflow: 'hidden' },
  program: { aspectRatio: 2.4 },
  onAirFrame: { borderColor: colors.tally },
  button: { ...getCardStyle(colors), alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  onAirButton: { borderColor: colors.tally, backgroundColor: colors.tally }
}))
