import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectCameraConstraints } from '#core/capture/camera/camera-slice.js'
import { OptionGroup } from '#views/components/common/option-group.jsx'
import { Panel } from '#views/components/panel/panel.jsx'
import { FormatSettings } from './format-settings.jsx'
import { ManualSettings } from './manual-settings.jsx'

const TAB_OPTIONS = [{ value: 'format', label: 'Format' }, { value: 'manual', label: 'Manual' }]

export function CameraSettingsPanel ({ isPhotoMode, onClose }) {
  const { lens } = useSelector(selectCameraConstraints)
  const [tab, setTab] = useState('format')
  const hasManualControls = Boolean(lens.manualExposure) || lens.supportsManualWhiteBalance || lens.supportsManualFocus

  return (
    <Panel title='Pro controls' onClose={onClose}>
      {hasManualControls && <OptionGroup label='Settings group' options={TAB_OPTIONS} value={tab} onChange={setTab} />}
      {tab === 'manual' ? <ManualSettings lens={lens} /> : <FormatSettings isPhotoMode={isPhotoMode} />}
    </Panel>
  )
}
