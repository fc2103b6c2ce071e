import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useSelector } from 'react-redux'

import { selectCameraStates, selectLocalCameraState } from '#core/shoot/session/camera-state.js'
import { selectOnAirSlot } from '#core/shoot/session/session-selectors.js'
import { Button } from '#views/components/common/button.jsx'

import { useAdjuster } from './adjuster-provider.jsx'

const selectOnAirCamera = (state) => selectCameraStates(state).find(({ slot }) => slot === selectOnAirSlot(state))

/** Toggles the control strip of this device's camera or, on a Deck or if `isForOnAirCamera`, of the one on air. */
export function AdjustButton ({ isIconOnly, isForOnAirCamera, ...buttonProps }) {
  const { camera, openCamera, closeCamera } = useAdjuster()
  const deviceId = useSelector((state) =>
    ((!isForOnAirCamera && selectLocalCameraState(state)) || selectOnAirCamera(state))?.deviceId)

  return (
    <Button
      label='Adjust'
      icon={isIconOnly && SlidersHorizontal}
      isIconOnly={isIconOnly}
      variant={camera ? 'primary' : 'secondary'}
      aria-expanded={Boolean(camera)}
      disabled={!deviceId}
      onPress={() => camera ? closeCamera() : openCamera(deviceId)}
      {...buttonProps}
    />
  )
}
