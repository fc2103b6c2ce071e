// The screens that can be simulated, in density-independent pixels.

const DEVICE_MODELS = {
  phone: {
    kind: 'phone',
    size: [390, 844],
    portraitInsets: { top: 47, right: 0, bottom: 34, left: 0 },
    landscapeInsets: { top: 0, right: 47, bottom: 21, left: 47 }
  },
  smallPhone: {
    kind: 'phone',
    size: [360, 640],
    portraitInsets: { top: 28, right: 0, bottom: 16, left: 0 },
    landscapeInsets: { top: 0, right: 0, bottom: 16, left: 28 }
  },
  tablet: {
    kind: 'tablet',
    size: [744, 1133],
    portraitInsets: { top: 24, right: 0, bottom: 20, left: 0 },
    landscapeInsets: { top: 24, right: 0, bottom: 20, left: 0 }
  }
}

export const getDeviceKind = ({ model }) => DEVICE_MODELS[model].kind
export const getDeviceName = (phone) => `${getDeviceKind(phone) === 'tablet' ? 'Tablet' : 'Phone'} ${phone.number}`

export const findModelBySize = ({ width, height }) =>
  Object.keys(DEVICE_MODELS).find((model) => DEVICE_MODELS[model].size[0] === Math.min(width, height))

export function getScreenMetrics (model, isLandscape) {
  const { size: [shortEdge, longEdge], portraitInsets, landscapeInsets } = DEVICE_MODELS[model]
  return isLandscape
    ? { width: longEdge, height: shortEdge, insets: landscapeInsets }
    : { width: shortEdge, height: longEdge, insets: portraitInsets }
}
