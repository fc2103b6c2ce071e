import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { clampValue, sumValues } from '#core/foundation/common/numbers.js'
import { SLOTS } from '#core/foundation/common/slots.js'
import { selectLocalSlot } from '#core/peers/membership/membership-slice.js'
import { selectCameras } from '#core/shoot/session/session-selectors.js'
import { useIsTablet } from '#views/hooks/use-is-tablet.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { MIN_TARGET_SIZE, SPACING } from '#views/styles/tokens.js'

import { PreviewTile } from './preview-tile.jsx'
import { getAspectRatio } from './video-geometry.js'

const MAX_HEIGHTS = { phone: 86, tablet: 160 }

/** An empty slot keeps the space of a tile like the last camera's. */
const selectAspectRatios = (state, slots) => slots.map((slot) =>
  getAspectRatio(selectCameras(state).find((camera) => camera.slot === slot) ?? selectCameras(state).at(-1)))

/** The tiles along the top. They have one height, and each has the shape of its camera. */
export function PreviewRow ({ hasLocalTile }) {
  const localSlot = useSelector(selectLocalSlot)
  const slots = SLOTS.filter((slot) => hasLocalTile || slot !== localSlot)
  const aspectRatios = useSelector((state) => selectAspectRatios(state, slots), shallowEqual)
  const [{ width }, handleLayout] = useLayoutSize()
  const fittedHeight = (width - SPACING.sm * (slots.length - 1)) / sumValues(aspectRatios, Number)
  const height = clampValue(Math.floor(fittedHeight), MIN_TARGET_SIZE, MAX_HEIGHTS[useIsTablet() ? 'tablet' : 'phone'])

  return (
    <View style={styles.row} onLayout={handleLayout}>
      {slots.map((slot, index) => (
        <PreviewTile key={slot} slot={slot} width={height * aspectRatios[index]} height={height} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm }
})
