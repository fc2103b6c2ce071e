import { useSelector } from 'react-redux'

import { selectCameraConstraints } from '#core/capture/camera/camera-slice.js'
import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { OptionSection } from '#views/components/common/option-section.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatCodec, formatColour } from '#views/texts/camera-labels.js'

import { FrameRateSection } from './frame-rate-section.jsx'
import { LiveProxyNote } from './live-proxy-note.jsx'

const DESTINATION_TEXTS = { internal: 'This device', ssd: 'USB-C SSD' }

/** The format of recordings. Only combinations that the lens supports are offered. */
export function FormatSettings () {
  const { camera } = useControllers()
  const { settings, options } = useSelector(selectCameraConstraints)
  const isRecording = useSelector(selectIsRecording)
  const getSettingProps = (key) => ({
    values: options[key],
    value: settings[key],
    disabled: isRecording,
    onChange: (value) => camera.updateSettings({ [key]: value })
  })

  return (
    <>
      {isRecording && <AppText variant='caption' color='textSecondary'>Fixed while recording</AppText>}
      <LiveProxyNote isLocalOnly />
      <OptionSection title='Resolution' {...getSettingProps('resolution')} />
      <FrameRateSection disabled={isRecording} />
      <OptionSection
        title='Colour'
        formatValue={(colour) => colour === 'HLG' ? 'HDR (HLG)' : formatColour(colour)}
        {...getSettingProps('colour')}
      />
      <OptionSection title='Codec' formatValue={formatCodec} {...getSettingProps('codec')} />
      <OptionSection
        title='Record to'
        {...getSettingProps('destination')}
        values={Object.keys(DESTINATION_TEXTS)}
        formatValue={(destination) => DESTINATION_TEXTS[destination]}
      />
    </>
  )
}
