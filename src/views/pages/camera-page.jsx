import { useState } from 'react'

import { CameraBadges } from '#views/components/camera/camera-badges.jsx'
import { CameraBar, CameraToolbar, ShutterColumn } from '#views/components/camera/camera-controls.jsx'
import { TallyFrame } from '#views/components/camera/tally-frame.jsx'
import { ViewfinderLayout } from '#views/components/camera/viewfinder-layout.jsx'
import { HostBadge } from '#views/components/role-screen/host-badge.jsx'
import { LocalLevelMeter } from '#views/components/role-screen/level-meter.jsx'
import { LiveScreen } from '#views/components/role-screen/live-screen.jsx'
import { ShootToolbar } from '#views/components/role-screen/shoot-toolbar.jsx'

export function CameraPage () {
  const [isPhotoMode, setIsPhotoMode] = useState(false)
  const modeProps = { isPhotoMode, onPhotoModeChange: setIsPhotoMode }

  return (
    <LiveScreen role='camera' frame={<TallyFrame />}>
      <ViewfinderLayout
        isPhotoMode={isPhotoMode}
        tallySize='large'
        toolbar={<><ShootToolbar /><CameraToolbar /></>}
        badges={<><HostBadge /><CameraBadges isPhotoMode={isPhotoMode} /></>}
        shutter={<ShutterColumn {...modeProps} />}
        strip={<LocalLevelMeter />}
        bar={<CameraBar {...modeProps} />}
      />
    </LiveScreen>
  )
}
