import { useSelector } from 'react-redux'

import { selectAllLuts } from '#core/capture/luts/luts-slice.js'
import {
  NO_LUT_ID, REC_709_LUT_ID, selectActiveLutId, selectMonitoredColour, selectMonitoringProblem,
  selectMonitoringSettings, selectMonitoringTools, ZEBRA_IRE_RANGE
} from '#core/capture/monitoring/monitoring-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { ButtonRow } from '#views/components/common/button-row.jsx'
import { Button } from '#views/components/common/button.jsx'
import { OptionGroup } from '#views/components/common/option-group.jsx'
import { Section } from '#views/components/common/section.jsx'
import { Panel } from '#views/components/panel/panel.jsx'
import { SliderField } from '#views/components/common/slider-field.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { TOOL_LABELS } from '#views/texts/monitoring-texts.js'

import { FalseColourLegend } from './false-colour-legend.jsx'

export function MonitorPanel ({ onClose }) {
  const { monitoring } = useControllers()
  const { tools, zebraIre } = useSelector(selectMonitoringSettings)
  const problem = useSelector(selectMonitoringProblem)

  return (
    <Panel title='Monitor' onClose={onClose}>
      {problem && <ProblemAlert problem={problem} />}
      <Section title='Focus and framing'>
        <ToolButtons names={['loupe', 'peaking', 'grid', 'level']} />
        {tools.loupe && (
          <AppText variant='caption' color='textSecondary'>Tap the picture to move the loupe.</AppText>
        )}
      </Section>
      <Section title='Exposure'>
        <ToolButtons names={['histogram', 'waveform', 'parade']} />
        <ToolButtons names={['zebras', 'falseColour']} />
        {tools.zebras && (
          <SliderField
            label='Zebras from'
            value={zebraIre}
            valueText={`${zebraIre} IRE`}
            onChange={(ire) => monitoring.setZebraIre(ire)}
            {...ZEBRA_IRE_RANGE}
          />
        )}
        {tools.falseColour && <FalseColourLegend />}
      </Section>
      <LutSection />
    </Panel>
  )
}

function ToolButtons ({ names }) {
  const { monitoring } = useControllers()
  const tools = useSelector(selectMonitoringTools)

  return (
    <ButtonRow>
      {names.map((name) => (
        <Button
          key={name}
          label={TOOL_LABELS[name]}
          isCompact
          isSelected={tools[name]}
          onPress={() => monitoring.setToolEnabled(name, !tools[name])}
        />
      ))}
    </ButtonRow>
  )
}

function LutSection () {
  const { monitoring } = useControllers()
  const activeLutId = useSelector(selectActiveLutId)
  const luts = useSelector(selectAllLuts)
  const options = [
    { value: NO_LUT_ID, label: 'None' },
    ...(useSelector(selectMonitoredColour) === 'SDR' ? [] : [{ value: REC_709_LUT_ID, label: 'Rec.709' }]),
    ...luts.map(({ id, name }) => ({ value: id, label: name }))
  ]

  return (
    <Section title='LUT · not recorded'>
      <OptionGroup
        label='LUT'
        options={options}
        value={activeLutId}
        onChange={(lutId) => monitoring.setActiveLut(lutId)}
      />
      {luts.length === 0 && <AppText variant='caption' color='textSecondary'>Import LUTs in Settings.</AppText>}
    </Section>
  )
}
