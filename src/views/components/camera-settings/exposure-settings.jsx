import { useSelector } from 'react-redux'

import { selectCameraConstraints } from '#core/capture/camera/camera-slice.js'
import { convertShutterMode, listIsoStops, listShutterStops } from '#core/capture/camera/exposure-stops.js'
import { findNearestValue } from '#core/foundation/common/numbers.js'
import { OptionGroup } from '#views/components/common/option-group.jsx'
import { SliderField } from '#views/components/common/slider-field.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatShutter } from '#views/texts/camera-labels.js'

const SHUTTER_MODE_OPTIONS = [{ value: 'angle', label: 'Shutter angle' }, { value: 'speed', label: 'Shutter speed' }]

export function ExposureSettings ({ limits }) {
  const { camera } = useControllers()
  const { settings } = useSelector(selectCameraConstraints)

  return (
    <>
      <StopSlider
        label='ISO'
        stops={listIsoStops(limits)}
        value={settings.iso}
        onChange={(iso) => camera.updateSettings({ iso })}
      />
      <StopSlider
        key={settings.shutterMode}
        label='Shutter'
        stops={listShutterStops(settings, limits)}
        value={settings.shutter}
        formatValue={(shutter) => formatShutter({ ...settings, shutter })}
        onChange={(shutter) => camera.updateSettings({ shutter })}
      />
      <OptionGroup
        label='Shutter mode'
        options={SHUTTER_MODE_OPTIONS}
        value={settings.shutterMode}
        onChange={(shutterMode) => camera.updateSettings(convertShutterMode(settings, shutterMode, limits))}
      />
    </>
  )
}

function StopSlider ({ label, stops, value, formatValue = String, onChange }) {
  const stop = findNearestValue(stops, value)

  return (
    <SliderField
      label={label}
      value={stops.indexOf(stop)}
      valueText={formatValue(stop)}
      minimum={0}
      maximum={stops.length - 1}
      onChange={(index) => onChange(stops[index])}
    />
  )
}
