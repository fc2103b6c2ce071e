import { useSelector } from 'react-redux'

import { COLOURS, ORIENTATION_MODES, RESOLUTIONS } from '#core/foundation/services/camera-settings.js'
import { selectCameraStates } from '#core/shoot/session/camera-state.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { OptionSection } from '#views/components/common/option-section.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { RIG_VALUE_FORMATTERS } from '#views/texts/camera-labels.js'

const SECTIONS = [
  { key: 'orientation', statusKey: 'orientationMode', title: 'Shape', values: ORIENTATION_MODES },
  { key: 'resolution', title: 'Resolution', values: RESOLUTIONS },
  { key: 'colour', title: 'Colour', values: COLOURS }
]

/** Shape, resolution and colour for every camera. A value is selected only while all of them report it. */
export function RigFormat () {
  const { cameraControl } = useControllers()
  const isRolling = useSelector(selectIsRolling)
  const cameras = useSelector(selectCameraStates)
    .filter(({ state, formatOptions }) => state !== 'unknown' && formatOptions)
  const isOffered = (key, value) => cameras.some(({ formatOptions }) => formatOptions[key]?.includes(value) ?? true)

  return cameras.length > 0 && SECTIONS.map(({ key, statusKey = key, title, values }) => {
    const formatValue = RIG_VALUE_FORMATTERS[key]
    const isMixed = cameras.some((camera) => camera[statusKey] !== cameras[0][statusKey])
    return (
      <OptionSection
        key={key}
        title={`${title} ${isRolling ? '(fixed until Cut)' : 'of every camera'}`}
        values={values.filter((value) => isOffered(key, value))}
        formatValue={formatValue}
        value={isMixed ? null : cameras[0][statusKey]}
        disabled={isRolling}
        onChange={(value) => cameraControl.setRigFormat({ [key]: value })}
      >
        {isMixed && (
          <AppText variant='caption' color='warning'>
            {cameras.map((camera) => `${camera.slot}:\u00a0${formatValue(camera[statusKey])}`).join(' · ')}
          </AppText>
        )}
      </OptionSection>
    )
  })
}
