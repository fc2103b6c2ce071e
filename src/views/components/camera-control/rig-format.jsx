import { useSelector } from 'react-redux'

import { COLOURS, ORIENTATION_MODES, RESOLUTIONS } from '#core/foundation/services/camera-settings.js'
import { TAKE_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'
import { selectCameraStates } from '#core/shoot/session/camera-state.js'
import { selectTakeFps } from '#core/shoot/session/session-selectors.js'
import { LiveProxyNote } from '#views/components/camera-settings/live-proxy-note.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { OptionGroup } from '#views/components/common/option-group.jsx'
import { Section } from '#views/components/common/section.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { RIG_VALUE_FORMATTERS } from '#views/texts/camera-labels.js'
import { formatFps, joinDetails } from '#views/texts/format.js'

const RIG_SETTINGS = [
  { key: 'orientation', statusKey: 'orientationMode', title: 'Shape', values: ORIENTATION_MODES },
  { key: 'resolution', title: 'Resolution', values: RESOLUTIONS },
  { key: 'colour', title: 'Colour', values: COLOURS }
]
const FPS_OPTIONS = TAKE_FPS_VALUES.map((value) => ({ value, label: formatFps(value) }))

/** Shape, resolution, colour and frame rate for every camera. */
export function RigFormat () {
  const { session } = useControllers()
  const cameras = useSelector(selectCameraStates)
    .filter(({ state, formatOptions }) => state !== 'unknown' && formatOptions)

  return (
    <>
      {cameras.length > 0 && (
        <Section title='Format of every camera'>
          {RIG_SETTINGS.map((setting) => <RigSetting key={setting.key} setting={setting} cameras={cameras} />)}
          <LiveProxyNote />
        </Section>
      )}
      <Section title='Frame rate'>
        <OptionGroup
          label='Frame rate of every camera'
          options={FPS_OPTIONS}
          value={useSelector(selectTakeFps)}
          onChange={(fps) => session.setTakeFps(fps)}
        />
      </Section>
    </>
  )
}

/** A value is selected only while all of `cameras` report it. */
function RigSetting ({ setting: { key, statusKey = key, title, values }, cameras }) {
  const { cameraControl } = useControllers()
  const formatValue = RIG_VALUE_FORMATTERS[key]
  const isOffered = (value) => cameras.some(({ formatOptions }) => formatOptions[key]?.includes(value) ?? true)
  const isMixed = cameras.some((camera) => camera[statusKey] !== cameras[0][statusKey])

  return (
    <>
      <OptionGroup
        label={`${title} of every camera`}
        options={values.filter(isOffered).map((value) => ({ value, label: formatValue(value) }))}
        value={isMixed ? null : cameras[0][statusKey]}
        onChange={(value) => cameraControl.setRigFormat({ [key]: value })}
      />
      {isMixed && (
        <AppText variant='caption' color='warning'>
          {joinDetails(...cameras.map((camera) => `${camera.slot}:\u00a0${formatValue(camera[statusKey])}`))}
        </AppText>
      )}
    </>
  )
}
