// react-native-skia's JSI API on CanvasKit. Every camera buffer reads as one grey pixel.

import { loadHeadlessSkia } from '#test/support/headless-skia.js'

import { createNoOpMethods } from '../no-op-methods.js'

const { Skia } = await loadHeadlessSkia()
const GREY_BITMAP = { width: 1, height: 1, pixels: Uint8Array.of(128, 128, 128, 255) }

export function registerSkia (host) {
  const Image = Object.create(Skia.Image)
  Image.MakeImageFromNativeBuffer = () => Skia.Image.MakeImageFromNativeBuffer(GREY_BITMAP)

  host.registerView('SkiaPictureView', () => ({}))
  host.registerModule('RNSkiaModule', {
    install () {
      host.global.SkiaApi = { ...Skia, Image }
      host.global.SkiaViewApi = createNoOpMethods('requestRedraw', 'setJsiProperty')
      return true
    }
  })
}
