import { useSelector } from 'react-redux'

import { selectCamera, selectCameraConstraints, selectLensFpsValues } from '#core/capture/camera/camera-slice.js'
import { TAKE_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'
import { selectRole } from '#core/peers/membership/membership-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { OptionSection } from '#views/components/common/option-section.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatFps } from '#views/texts/format.js'

/** A Lead is its own host, so its choice of a take rate also sets the shoot's. */
export function FrameRateSection ({ disabled }) {
  const { camera, session } = useControllers()
  const { settings, options } = useSelector(selectCameraConstraints)
  const lensFpsValues = useSelector(selectLensFpsValues)
  const takeFps = useSelector((state) => selectCamera(state).takeFps)
  const isLead = useSelector(selectRole) === 'lead'

  function handleChange (fps) {
    if (isLead && TAKE_FPS_VALUES.includes(fps)) session.setTakeFps(fps)
    camera.updateSettings({ fps })
  }

  return (
    <OptionSection
      title='Frame rate'
      values={isLead ? lensFpsValues : options.fps}
      formatValue={formatFps}
      value={settings.fps}
      disabled={disabled}
      onChange={handleChange}
    >
      {takeFps !== null && (
        <AppText variant='caption' color='textSecondary'>
          {isLead ? 'A rate up to 60 sets every camera.' : `The host has set ${formatFps(takeFps)} fps.`}
        </AppText>
      )}
    </OptionSection>
  )
}
