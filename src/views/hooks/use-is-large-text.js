import { useWindowDimensions } from 'react-native'

const MAX_REGULAR_FONT_SCALE = 1.3

/** Whether the system's text size needs the full width of a row for text. */
export const useIsLargeText = () => useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE
