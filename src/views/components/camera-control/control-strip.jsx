import { useState } from 'react'
import { ScrollView, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectReportFailure } from '#core/realtime/camera-control/camera-control-slice.js'
import { AppPressable } from '#views/components/common/app-pressable.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { FONT_FAMILIES, MIN_TARGET_SIZE, PRESSED_OPACITY, SPACING } from '#views/styles/tokens.js'
import { getCodeText } from '#views/texts/code-texts.js'

import { ControlEditor } from './control-editor.jsx'
import { CONTROL_COUNT, describeControls } from './strip-controls.js'

const MIN_CELL_WIDTH = 52
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1 }

export const SINGLE_ROW_WIDTH = CONTROL_COUNT * MIN_CELL_WIDTH

/** The values that `camera` has confirmed in `report`. The cells are in two rows, or else in one that can scroll. */
export function ControlStrip ({ camera, report, hasTwoRows }) {
  const styles = useStyles()
  const [selectedLabel, setSelectedLabel] = useState(null)
  if (!report) return <ReportFailure camera={camera} />

  const controls = describeControls(report)
  const selectedControl = controls.find(({ label }) => label === selectedLabel)
  const cells = controls.map((control) => (
    <ControlCell
      key={control.label}
      control={control}
      isSelected={control === selectedControl}
      minWidth={hasTwoRows ? MIN_TARGET_SIZE : MIN_CELL_WIDTH}
      onPress={() => setSelectedLabel(control === selectedControl ? null : control.label)}
    />
  ))
  const rows = hasTwoRows ? [cells.slice(0, CONTROL_COUNT / 2), cells.slice(CONTROL_COUNT / 2)] : [cells]

  return (
    <View style={styles.strip}>
      {selectedControl && <ControlEditor key={selectedLabel} camera={camera} control={selectedControl} />}
      <ScrollView horizontal style={styles.cells} contentContainerStyle={styles.growing}>
        <View role='tablist' aria-label='Camera controls' style={styles.growing}>
          {rows.map((row, index) => <View key={index} style={styles.row}>{row}</View>)}
        </View>
      </ScrollView>
    </View>
  )
}

function ControlCell ({ control: { label, valueText, isAutomatic }, isSelected, minWidth, onPress }) {
  const styles = useStyles()
  const labelColor = isSelected ? 'surface' : 'textSecondary'
  const valueColor = isSelected || isAutomatic ? labelColor : 'text'

  return (
    <AppPressable
      role='tab'
      aria-label={`${label}, ${valueText}`}
      aria-selected={isSelected}
      style={({ pressed }) => [styles.cell, { minWidth }, isSelected && styles.selected, pressed && styles.pressed]}
      onPress={onPress}
    >
      <AppText {...TEXT_PROPS} variant='label' color={labelColor} style={styles.label}>{label}</AppText>
      <AppText {...TEXT_PROPS} variant='caption' color={valueColor} style={styles.value}>
        {valueText}
      </AppText>
    </AppPressable>
  )
}

function ReportFailure ({ camera }) {
  const styles = useStyles()
  const reason = useSelector((state) => selectReportFailure(state, camera.deviceId))
  const { title, message } = getCodeText({ code: 'camera-control/refused', params: { ...camera, reason } })

  return (
    <View style={[styles.strip, styles.failure]}>
      <AppText variant='caption' color={reason ? 'warning' : 'textSecondary'} maxFontSizeMultiplier={1.2}>
        {reason ? `${title}. ${message}` : 'Reading the camera…'}
      </AppText>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  // A long list of options shrinks and scrolls, and the cells keep their height.
  strip: { flexShrink: 1, backgroundColor: colors.surfaceOverlay },
  cells: { flexGrow: 0, flexShrink: 0 },
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  cell: { flex: 1, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: colors.text },
  pressed: { opacity: PRESSED_OPACITY },
  label: { fontSize: 10, lineHeight: 14 },
  value: { fontFamily: FONT_FAMILIES.bold, fontSize: 11 },
  failure: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm }
}))
