import { useControllers, useServices } from './use-runtime.js'
import { useTouchDown } from './use-touch-down.js'

/** Returns Pressable props that switch to `camera` as the touch lands. They disable it for an absent or lost camera. */
export function useSwitchProps (camera) {
  const { session } = useControllers()
  const { haptics } = useServices()

  return useTouchDown(Boolean(camera) && camera.state !== 'unknown', (atLocalUs) => {
    if (session.switchAngle({ slot: camera.slot, atLocalUs })) haptics.triggerFeedback('impact')
  })
}
