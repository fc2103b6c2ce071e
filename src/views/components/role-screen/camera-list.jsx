import { useSelector } from 'react-redux'

import { selectHasHostLeft } from '#core/peers/membership/membership-slice.js'
import {
  isCameraUsable, selectCameraStates, selectHasHostContact, selectLocalCameraState
} from '#core/shoot/session/camera-state.js'
import { selectIsSlotOnAir } from '#core/shoot/session/session-selectors.js'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { joinDetails } from '#views/texts/format.js'

import { formatCameraStatus } from './camera-status-text.js'
import { DeviceCard } from './device-summary.jsx'

/** The host's cameras, as rows or as `children`. Without the host their status is unknown, so none is shown. */
export function CameraList ({ children }) {
  const cameras = useSelector(selectCameraStates)
  const isHostConnected = useSelector(selectHasHostContact)
  const hasHostLeft = useSelector(selectHasHostLeft)

  if (hasHostLeft) return <StatusMessage title='No shoot is open' message='Tap Last shoot on the host to go on.' />
  if (!isHostConnected) {
    return (
      <StatusMessage isBusy title='Looking for the host' message='Move closer to it, and keep Tallycut open on both.' />
    )
  }
  if (cameras.length === 0) return <StatusMessage title='No cameras yet' message='Add a camera on the host.' />

  return children ?? cameras.map((camera) => <CameraRow key={camera.slot} camera={camera} />)
}

export function LocalCameraRow () {
  const camera = useSelector(selectLocalCameraState)
  return camera && <CameraRow camera={camera} />
}

function CameraRow ({ camera }) {
  const isOnAir = useSelector((state) => selectHasHostContact(state) && selectIsSlotOnAir(state, camera.slot))
  const detail = joinDetails(isOnAir && 'On air', formatCameraStatus(camera))
  return <DeviceCard slot={camera.slot} name={camera.name} detail={detail} isWarning={!isCameraUsable(camera)} />
}
