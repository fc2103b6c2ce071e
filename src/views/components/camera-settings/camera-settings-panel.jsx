import { AdjustButton } from '#views/components/camera-control/adjust-button.jsx'
import { Panel } from '#views/components/panel/panel.jsx'

import { FormatSettings } from './format-settings.jsx'
import { PhotoSettings } from './photo-settings.jsx'

export function CameraSettingsPanel ({ isPhotoMode, onClose }) {
  return (
    <Panel title='Pro controls' onClose={onClose}>
      <AdjustButton label='Lens, ISO, shutter, WB, focus' isCompact />
      {isPhotoMode ? <PhotoSettings /> : <FormatSettings />}
    </Panel>
  )
}
