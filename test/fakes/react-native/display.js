// The size and safe-area insets of a device's screen, in points.

const DISPLAYS = {
  ios: {
    portrait: { width: 393, height: 852, scale: 3, insets: { top: 59, right: 0, bottom: 34, left: 0 } },
    landscape: { width: 852, height: 393, scale: 3, insets: { top: 0, right: 59, bottom: 21, left: 59 } }
  },
  android: {
    portrait: { width: 360, height: 800, scale: 3, insets: { top: 32, right: 0, bottom: 24, left: 0 } },
    landscape: { width: 800, height: 360, scale: 3, insets: { top: 24, right: 0, bottom: 24, left: 32 } }
  }
}

export const getDisplay = ({ platform, isLandscape }) => DISPLAYS[platform][isLandscape ? 'landscape' : 'portrait']
