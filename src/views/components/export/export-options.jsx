import { useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'

import { buildExportPlan, EXPORT_SHAPES } from '#core/editing/export/export-plan.js'
import { selectCropPositions } from '#core/editing/export/export-slice.js'
import { estimateOutputBytes } from '#core/editing/render-plan/render-plan.js'
import { isLoudnessNormalized } from '#core/library/takes/take.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { OptionGroup } from '#views/components/common/option-group.jsx'
import { Section } from '#views/components/common/section.jsx'
import { ToggleRow } from '#views/components/common/toggle-row.jsx'
import { useIsLandscapePhone } from '#views/hooks/use-is-tablet.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'
import { formatOutputSize, SHAPE_LABELS } from '#views/texts/export-texts.js'
import { formatBytes, formatFrameLength, joinDetails } from '#views/texts/format.js'

import { CropEditor } from './crop-editor.jsx'

// The minimum window height for section titles, in dp. In a lower window they would push the last options out of view.
const MIN_HEIGHT_FOR_TITLES = 780
const MAX_PREVIEW_HEIGHT_FRACTION = 0.26

/** The state of `ExportOptions`: `options` for `startExport`, and the setter of each. */
export function useExportChoices ({ id, takes }, selectedRange) {
  const [part, setPart] = useState(selectedRange ? 'range' : 'whole')
  const [shape, setShape] = useState(takes[0].orientation)
  const [cropPositions, setCropPositions] = useState(useSelector((state) => selectCropPositions(state, id)))
  const options = { range: part === 'range' ? selectedRange : null, shape, cropPositions }
  return { options, part, setPart, setShape, setCropPositions }
}

/** The choices before an export. `selectedRange` is the Editor's selection, or null. */
export function ExportOptions ({ takes, selectedRange, choices }) {
  const { options: { range, shape, cropPositions }, part, setPart, setShape, setCropPositions } = choices
  const { editor } = useControllers()
  const { height } = useWindowDimensions()
  const isLandscapePhone = useIsLandscapePhone()
  const [{ fps }] = takes
  const plan = useMemo(() => buildExportPlan(takes, { range, shape }), [takes, range, shape])
  const rangeLength = selectedRange && formatFrameLength(selectedRange.endFrame - selectedRange.startFrame, fps)
  const isCompact = height < MIN_HEIGHT_FOR_TITLES
  const columnStyle = isCompact ? styles.compactColumn : styles.column
  const renderSection = (title, content) => isCompact ? content : <Section title={title}>{content}</Section>

  return (
    <View style={isLandscapePhone ? styles.row : columnStyle}>
      <CropEditor
        takes={takes}
        range={range}
        shape={shape}
        positions={cropPositions}
        maxPreviewHeight={isLandscapePhone ? undefined : height * MAX_PREVIEW_HEIGHT_FRACTION}
        style={isLandscapePhone && styles.half}
        onChange={(slot, position) => setCropPositions((positions) => ({ ...positions, [slot]: position }))}
      />
      <View style={isLandscapePhone ? styles.half : columnStyle}>
        {selectedRange && renderSection('Part', (
          <OptionGroup
            label='Part'
            options={[{ value: 'whole', label: 'Whole video' }, { value: 'range', label: `Range ${rangeLength}` }]}
            value={part}
            onChange={setPart}
          />
        ))}
        {renderSection('Shape', (
          <OptionGroup
            label='Shape'
            options={EXPORT_SHAPES.map((value) => ({ value, label: SHAPE_LABELS[value] }))}
            value={shape}
            onChange={setShape}
          />
        ))}
        <ToggleRow
          title='Even out the sound'
          value={takes.every(isLoudnessNormalized)}
          onChange={(isEnabled) => takes.forEach((take) => editor.setLoudnessNormalized(take.id, isEnabled))}
        />
        <AppText color='textSecondary'>
          {joinDetails(formatOutputSize(plan), `about ${formatBytes(estimateOutputBytes(plan))}`)}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { gap: SPACING.md },
  compactColumn: { gap: SPACING.sm },
  half: { flex: 1, gap: SPACING.sm }
})
