import { useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context'

import { findModelBySize, getScreenMetrics } from '#dev/device-models.js'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'

/** Reports the notch and the home bar that the page draws over this frame, whose initial model is `model`. */
export function SimulatedSafeArea ({ model, children }) {
  const currentModel = findModelBySize(useWindowDimensions()) ?? model
  const { width, height, insets } = getScreenMetrics(currentModel, useIsLandscape())
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height])

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  )
}
