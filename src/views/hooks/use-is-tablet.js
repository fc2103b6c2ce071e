import { useWindowDimensions } from 'react-native'

import { useIsLandscape } from './use-is-landscape.js'

const MIN_TABLET_EDGE = 700

export function useIsTablet () {
  const { width, height } = useWindowDimensions()
  return Math.min(width, height) >= MIN_TABLET_EDGE
}

/** The one window shape that has no room for a column beside the video. */
export function useIsPortraitPhone () {
  const isLandscape = useIsLandscape()
  return !useIsTablet() && !isLandscape
}

/** The one window shape that has no room for controls under the video. */
export function useIsLandscapePhone () {
  const isLandscape = useIsLandscape()
  return !useIsTablet() && isLandscape
}
