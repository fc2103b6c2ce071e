// The `graphics` service in a browser: the same library on CanvasKit, which must be loaded before the library is
// imported.

import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url'

export const webGraphics = {
  async loadSkia () {
    const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web')
    await LoadSkiaWeb({ locateFile: () => canvasKitUrl })
    return import('@shopify/react-native-skia')
  }
}
