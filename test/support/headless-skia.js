// react-native-skia on CanvasKit's CPU renderer, which runs the real shaders in Node.

import headless from '@shopify/react-native-skia/lib/commonjs/headless/index.js'
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb.js'

const getImageInfo = (width, height) =>
  ({ width, height, colorType: headless.ColorType.RGBA_8888, alphaType: headless.AlphaType.Opaque })

export async function loadHeadlessSkia () {
  await LoadSkiaWeb()
  const { Skia } = headless.getSkiaExports()
  // Node has no GPU buffers, so the `nativeBuffer` of a test frame holds its pixels.
  Skia.Image.MakeImageFromNativeBuffer = ({ width, height, pixels }) =>
    Skia.Image.MakeImage(getImageInfo(width, height), Skia.Data.fromBytes(pixels), 4 * width)
  return { ...headless, Skia }
}

/** Returns an SkImage as a bitmap, and disposes it. */
export function readImage (image) {
  const [width, height] = [image.width(), image.height()]
  const pixels = image.readPixels(0, 0, getImageInfo(width, height))
  image.dispose()
  return { width, height, pixels }
}

/** Returns an SkPicture as a bitmap. */
export function readPicture (picture, { width, height }) {
  const surface = headless.makeOffscreenSurface(width, height)
  surface.getCanvas().drawPicture(picture)
  return readImage(surface.makeImageSnapshot())
}
