import PanelRight from 'lucide-react-native/icons/panel-right'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { selectSwitcherSettings } from '#core/shoot/switcher/switcher-settings-slice.js'
import { AdjustButton } from '#views/components/camera-control/adjust-button.jsx'
import { CameraBadges } from '#views/components/camera/camera-badges.jsx'
import { CameraBar, CameraToolbar, ShutterColumn } from '#views/components/camera/camera-controls.jsx'
import { TallyFrame } from '#views/components/camera/tally-frame.jsx'
import { ViewfinderLayout } from '#views/components/camera/viewfinder-layout.jsx'
import { Button } from '#views/components/common/button.jsx'
import { LocalLevelMeter } from '#views/components/role-screen/level-meter.jsx'
import { LiveScreen } from '#views/components/role-screen/live-screen.jsx'
import { ShootToolbar } from '#views/components/role-screen/shoot-toolbar.jsx'
import { PreviewRow } from '#views/components/switcher/preview-row.jsx'
import { SegmentStrip } from '#views/components/switcher/segment-strip.jsx'
import { SwitcherControls } from '#views/components/switcher/switcher-controls.jsx'
import { SwitcherRail } from '#views/components/switcher/switcher-rail.jsx'
import { useLeadView, ViewButton } from '#views/components/switcher/view-button.jsx'
import { TransferStrip } from '#views/components/transfers/transfer-strip.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

export function LeadPage () {
  const { switcherSettings } = useControllers()
  const { side, isVisible } = useSelector(selectSwitcherSettings)
  const view = useLeadView()
  const [isPhotoMode, setIsPhotoMode] = useState(false)
  const modeProps = { isPhotoMode, onPhotoModeChange: setIsPhotoMode }

  function toggleSwitcher () {
    setIsPhotoMode(false)
    switcherSettings.updateSettings({ isVisible: !isVisible })
  }

  return (
    <LiveScreen role='lead' frame={<TallyFrame />}>
      <ViewfinderLayout
        side={side}
        view={view}
        isPhotoMode={isPhotoMode}
        tallySize='medium'
        stageButton={isVisible && <AdjustButton isIconOnly isForOnAirCamera={view === 'onAir'} />}
        toolbar={
          <>
            <ShootToolbar />
            <Button label='Switcher' icon={PanelRight} isIconOnly isSelected={isVisible} onPress={toggleSwitcher} />
            {isVisible ? <ViewButton /> : <CameraToolbar />}
          </>
        }
        badges={<CameraBadges isPhotoMode={isPhotoMode} isCompact={isVisible} />}
        previews={isVisible && view !== 'grid' && <PreviewRow hasLocalTile={view === 'onAir'} />}
        switcher={isVisible && <SwitcherRail />}
        shutter={<ShutterColumn {...modeProps} />}
        strip={isVisible ? <TakeStrip /> : <LocalLevelMeter />}
        bar={isVisible ? <SwitcherControls side={side} /> : <CameraBar {...modeProps} />}
      />
    </LiveScreen>
  )
}

function TakeStrip () {
  return useSelector(selectIsRolling) ? <SegmentStrip /> : <TransferStrip />
}
