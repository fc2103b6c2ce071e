// The `motion` service on Reanimated's gravity sensor, which already has the contract's sign and axes on both
// platforms.

import { useEffect } from 'react'

import { scheduleInterval } from '#core/foundation/common/timers.js'

const INTERVAL_MS = 50

export function createReanimatedMotion ({ reanimated: { SensorType, useAnimatedSensor }, clock }) {
  function GravitySensor ({ onGravity }) {
    const { sensor } = useAnimatedSensor(SensorType.GRAVITY, { interval: INTERVAL_MS })
    useEffect(() => scheduleInterval(clock, () => onGravity(sensor.get()), INTERVAL_MS), [sensor, onGravity])
    return null
  }

  return { GravitySensor }
}
