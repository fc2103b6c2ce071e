// Draws camera frames with Skia, on one offscreen surface. Results are copied out of the GPU context, because Skia has
// one context for each thread and views draw on another. So a frame can be released as soon as a call returns.

import { getTextureLayout } from '#core/capture/luts/lut-texture.js'

import { buildShaderSource, buildUniforms } from './monitor-shader.js'
import { SCOPE_FRAME_SIZE, SCOPE_FUNCTIONS } from './scopes.js'

// The maximum edge of a rendered image, which bounds the cost of the GPU readback. The loupe and peaking still sample
// the source frame at full resolution.
const MAX_EDGE_PX = 1280

function computeOutputSize ({ width, height, rotationDegrees }, maxEdgePx = MAX_EDGE_PX) {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height))
  const [uprightWidth, uprightHeight] = rotationDegrees % 180 === 0 ? [width, height] : [height, width]
  return { width: Math.round(uprightWidth * scale), height: Math.round(uprightHeight * scale) }
}

/** Calls `task(addTemporary)`, then disposes every Skia object that was passed through `addTemporary`. */
function runWithTemporaries (task) {
  const temporaries = []
  try {
    return task((skiaObject) => {
      temporaries.unshift(skiaObject)
      return skiaObject
    })
  } finally {
    for (const skiaObject of temporaries) skiaObject?.dispose()
  }
}

/** Takes the exports of react-native-skia. The caller disposes each image and picture that it is given. */
export function createMonitorRenderer ({ Skia, AlphaType, ColorType, FilterMode, ImageFormat, MipmapMode, TileMode }) {
  const effectsBySource = new Map()
  const surface = Skia.Surface.MakeOffscreen(MAX_EDGE_PX, MAX_EDGE_PX)

  const createRect = ({ width, height }, x = 0) => ({ x, y: 0, width, height })
  const createImageInfo = ({ width, height }, colorType) => ({ width, height, colorType, alphaType: AlphaType.Opaque })
  const createImage = ({ pixels, bytesPerRow, ...size }, colorType) => runWithTemporaries((addTemporary) =>
    Skia.Image.MakeImage(createImageInfo(size, colorType), addTemporary(Skia.Data.fromBytes(pixels)), bytesPerRow))

  function createToolShader (pass, children) {
    const source = buildShaderSource(pass)
    if (!effectsBySource.has(source)) effectsBySource.set(source, Skia.RuntimeEffect.Make(source))
    const effect = effectsBySource.get(source)
    const uniforms = buildUniforms(pass)
    const values =
      Array.from({ length: effect.getUniformCount() }, (_, index) => uniforms[effect.getUniformName(index)])
    return effect.makeShaderWithChildren(values.flat(), children)
  }

  /** Returns what `readSnapshot` returns for the drawn area. */
  const drawFrame = ({ filterMode, ...pass }, readSnapshot) => runWithTemporaries((addTemporary) => {
    const createShader = (image) =>
      addTemporary(image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filterMode, MipmapMode.None))
    const { image, nativeBuffer } = pass.frame
    const frameShader = createShader(image ?? addTemporary(Skia.Image.MakeImageFromNativeBuffer(nativeBuffer)))
    // The effect needs both children, even when it samples only the first.
    const children = [frameShader, pass.lut ? createShader(pass.lut.image) : frameShader]
    const paint = addTemporary(Skia.Paint())
    paint.setAntiAlias(false)
    paint.setShader(addTemporary(createToolShader(pass, children)))
    surface.getCanvas().drawRect(createRect(pass.outputSize), paint)
    surface.flush()
    return readSnapshot(addTemporary(surface.makeImageSnapshot(createRect(pass.outputSize))))
  })

  return {
    /** `pixels` is the result of `encodeLutTexture`. */
    createLutImage (size, pixels) {
      const layout = getTextureLayout(size)
      if (pixels.length !== layout.bytesPerRow * layout.height) {
        throw new RangeError(`a texture of ${pixels.length} bytes does not match LUT size ${size}`)
      }
      return createImage({ ...layout, pixels }, ColorType.RGBA_F16)
    },

    /** Calls `task` with a frame that can be rendered: a camera's as it is, or the decoded `jpegBytes` of a preview. */
    openFrame: (frame, task) => runWithTemporaries((addTemporary) => {
      if (!frame.jpegBytes) return task(frame)
      // A copy, because the native `fromBytes` ignores a view's offset into its buffer.
      const data = addTemporary(Skia.Data.fromBytes(new Uint8Array(frame.jpegBytes)))
      const image = addTemporary(Skia.Image.MakeImageFromEncoded(data))
      if (!image) throw new TypeError(`jpegBytes of length ${frame.jpegBytes.length} is not an image`)
      return task({ image, width: image.width(), height: image.height(), rotationDegrees: 0 })
    }),

    /** The upright frame as the recording has it, with no tool, LUT or mirroring. `quality` is 0 to 1. */
    encodeJpeg: (frame, { colour, maxEdgePx, quality }) => runWithTemporaries((addTemporary) => drawFrame(
      {
        frame: { ...frame, isPreviewMirrored: false },
        options: { colour, tools: {}, zebraIre: 100, loupeTarget: { x: 0, y: 0 } },
        outputSize: computeOutputSize(frame, maxEdgePx),
        filterMode: FilterMode.Linear
      },
      (snapshot) => addTemporary(snapshot.makeNonTextureImage())
        .encodeToBytes(ImageFormat.JPEG, Math.round(100 * quality))
    )),

    /** The upright picture with its tools. `lut` has `image`, `size`, `domainMin` and `domainMax`, or is null. */
    renderVideo: ({ frame, options, lut }) => drawFrame(
      { frame, options, lut, outputSize: computeOutputSize(frame), filterMode: FilterMode.Linear },
      (snapshot) => snapshot.makeNonTextureImage()
    ),

    /** Returns one image for each of `scopeNames`. Pixels are picked, not averaged, so each level is a real one. */
    renderScopes ({ frame, options, scopeNames }) {
      const framePixels = drawFrame(
        { frame, options: { ...options, tools: {} }, outputSize: SCOPE_FRAME_SIZE, filterMode: FilterMode.Nearest },
        (snapshot) => snapshot.readPixels(0, 0, createImageInfo(SCOPE_FRAME_SIZE, ColorType.RGBA_8888))
      )
      return scopeNames.map((name) => {
        const scope = SCOPE_FUNCTIONS[name](framePixels)
        return createImage({ ...scope, bytesPerRow: 4 * scope.width }, ColorType.RGBA_8888)
      })
    },

    /** Returns an SkPicture that fills a view with `images`, side by side and `gap` apart. It outlives the images. */
    recordImageRow: (images, { width, height, gap }) => runWithTemporaries((addTemporary) => {
      const recorder = addTemporary(Skia.PictureRecorder())
      const canvas = recorder.beginRecording(createRect({ width, height }))
      const pitch = (width + gap) / images.length
      images.forEach((image, index) => canvas.drawImageRectOptions(
        image,
        createRect({ width: image.width(), height: image.height() }),
        createRect({ width: pitch - gap, height }, index * pitch),
        FilterMode.Linear,
        MipmapMode.None
      ))
      return recorder.finishRecordingAsPicture()
    })
  }
}
