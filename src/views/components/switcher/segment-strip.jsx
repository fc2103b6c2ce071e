import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useStore } from 'react-redux'

import { SLOTS } from '#core/foundation/common/slots.js'
import { convertUsToFrame } from '#core/foundation/timecode/frame-rate.js'
import { selectCurrentTake, selectMarkers, selectSwitches } from '#core/shoot/session/session-selectors.js'
import { usePolledValue } from '#views/hooks/use-polled-value.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { useColors } from '#views/styles/theme.js'
import { formatCount } from '#views/texts/format.js'

const REFRESH_INTERVAL_MS = 250
const COLUMN_COUNT = 500
const HEIGHT = 14
const LANE_TOP = 8

function buildPaths ({ take, switches, markers, elapsedUs }) {
  const frameCount = convertUsToFrame(elapsedUs, take.fps) + 1
  const slotPaths = SLOTS.map(() => '')
  let current = { column: 0, slot: take.initialSlot }

  for (const { atFrame, slot } of [...switches, { atFrame: frameCount }]) {
    const column = Math.round(atFrame / frameCount * COLUMN_COUNT)
    if (column > current.column) {
      slotPaths[current.slot - 1] += `M${current.column} ${LANE_TOP}H${column}V${HEIGHT}H${current.column}Z`
    }
    current = { column, slot }
  }
  const markerPath =
    markers.map(({ atMs }) => `M${Math.round(atMs * 1000 / elapsedUs * COLUMN_COUNT)} 7l-3 -7h6Z`).join('')
  return { slotPaths, markerPath }
}

/** The take so far in slot colours, with its markers. It redraws on a timer, so a switch never waits for it. */
export function SegmentStrip () {
  const colors = useColors()
  const { session } = useControllers()
  const elapsedUs = usePolledValue(() => session.getElapsedUs(), REFRESH_INTERVAL_MS)
  const state = useStore().getState()
  const take = selectCurrentTake(state)
  if (!take || !elapsedUs) return <View style={{ height: HEIGHT }} />

  const switches = selectSwitches(state)
  const markers = selectMarkers(state)
  const { slotPaths, markerPath } = buildPaths({ take, switches, markers, elapsedUs })
  const counts = `${formatCount(switches.length, 'switch', 'switches')}, ${formatCount(markers.length, 'marker')}`

  return (
    <View accessible role='img' aria-label={`The cut so far: ${counts}`}>
      <Svg width='100%' height={HEIGHT} viewBox={`0 0 ${COLUMN_COUNT} ${HEIGHT}`} preserveAspectRatio='none'>
        {slotPaths.map((path, index) => path !== '' && <Path key={index} d={path} fill={colors.slotColors[index]} />)}
        {markerPath !== '' && <Path d={markerPath} fill={colors.text} />}
      </Svg>
    </View>
  )
}
