// react-native-skia's JSI API on CanvasKit. Every camera buffer reads as one grey pixel.

import { GPU_BUFFER_POINTER } from '#test/fakes/vision-camera/scripted-video-stream.js'
import { loadHeadlessSkia } from '#test/support/headless-skia.js'

import { createNoOpMethods } from '../no-op-methods.js'

const { ClipOp, Skia } = await loadHeadlessSkia()
const GREY_BITMAP = { width: 1, height: 1, pixels: Uint8Array.of(128, 128, 128, 255) }

// CanvasKit runs shaders on the CPU here, and the virtual clock hides that time from the frame loop's limit. So only
// one pixel of each frame is shaded.
const Surface = Object.create(Skia.Surface)
Surface.MakeOffscreen = (width, height) => {
  const surface = Skia.Surface.MakeOffscreen(width, height)
  surface.getCanvas().clipRect({ x: 0, y: 0, width: 1, height: 1 }, ClipOp.Intersect, false)
  return surface
}

export function registerSkia (host) {
  const Image = Object.create(Skia.Image)
  Image.MakeImageFromNativeBuffer = (pointer) => {
    // CameraX's own YUV buffers cannot be sampled by the GPU (vision-camera's thread 4023).
    if (host.device.platform === 'android' && pointer !== GPU_BUFFER_POINTER) {
      host.reportCrash(new Error(`pointer ${pointer} is not a buffer that the GPU can sample`))
    }
    return Skia.Image.MakeImageFromNativeBuffer(GREY_BITMAP)
  }

  host.registerView('SkiaPictureView', () => ({}))
  host.registerModule('RNSkiaModule', {
    install () {
      host.global.SkiaApi = { ...Skia, Image, Surface }
      host.global.SkiaViewApi = createNoOpMethods('requestRedraw', 'setJsiProperty')
      return true
    }
  })
}
