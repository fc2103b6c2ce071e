import { useSelector } from 'react-redux'

import { selectCameraPreferences } from '#core/capture/camera/camera-slice.js'
import { OptionSection } from '#views/components/common/option-section.jsx'
import { SliderField } from '#views/components/common/slider-field.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

import { ExposureSettings } from './exposure-settings.jsx'

/** Exposure, white balance and focus, as far as `lens` allows them. They also change during a recording. */
export function ManualSettings ({ lens }) {
  const { camera } = useControllers()
  const preferences = useSelector(selectCameraPreferences)
  const getSettingProps = (key) =>
    ({ value: preferences[key], onChange: (value) => camera.updateSettings({ [key]: value }) })

  return (
    <>
      {lens.manualExposure && (
        <AutomaticSection title='Exposure' manualValue={400} {...getSettingProps('iso')}>
          <ExposureSettings limits={lens.manualExposure} />
        </AutomaticSection>
      )}
      {lens.supportsManualWhiteBalance && (
        <AutomaticSection title='White balance' manualValue={5600} {...getSettingProps('wbKelvin')}>
          <SliderField
            label='Temperature'
            valueText={`${preferences.wbKelvin} K`}
            minimum={2000}
            maximum={10_000}
            step={100}
            {...getSettingProps('wbKelvin')}
          />
          <SliderField label='Tint' minimum={-150} maximum={150} {...getSettingProps('tint')} />
        </AutomaticSection>
      )}
      {lens.supportsManualFocus && (
        <AutomaticSection title='Focus' manualValue={0.5} {...getSettingProps('focus')}>
          <SliderField
            label='Near to far'
            valueText={Number(preferences.focus).toFixed(2)}
            minimum={0}
            maximum={1}
            step={0.01}
            {...getSettingProps('focus')}
          />
        </AutomaticSection>
      )}
    </>
  )
}

function AutomaticSection ({ title, value, manualValue, onChange, children }) {
  const mode = value === 'auto' ? 'Auto' : 'Manual'

  function handleChange (newMode) {
    if (newMode !== mode) onChange(newMode === 'Auto' ? 'auto' : manualValue)
  }

  return (
    <OptionSection title={title} values={['Auto', 'Manual']} value={mode} onChange={handleChange}>
      {mode === 'Manual' && children}
    </OptionSection>
  )
}
