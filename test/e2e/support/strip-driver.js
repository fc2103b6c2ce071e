// Operates the control strip and the gestures on the picture.

const MAX_ATTEMPT_COUNT = 300

export function createStripDriver ({ page }, phone) {
  const getCell = (name) => phone.screen.getByRole('tab', { name, exact: true })

  /** Converts a point of the picture, from 0 to 1, to the page's coordinates. */
  async function locatePoint (point) {
    const { x, y, width, height } = await phone.screen.getByRole('img', { name: /^Picture\./ }).last().boundingBox()
    return { x: x + point.x * width, y: y + point.y * height }
  }

  return {
    getCell,
    openControl: (label) => getCell(new RegExp(`^${label},`)).click(),

    /** Drags the open ruler towards higher values until its cell shows `valueText`. */
    async dragRulerUntil (label, valueText) {
      const ruler = phone.screen.getByRole('slider', { name: label })
      for (let dragCount = 0; await ruler.getAttribute('aria-valuetext') !== valueText; dragCount++) {
        if (dragCount > MAX_ATTEMPT_COUNT) throw new Error(`ruler ${label} does not reach ${valueText}`)
        const { x, y, width, height } = await ruler.boundingBox()
        await page.mouse.move(x + width - 2, y + height / 2)
        await page.mouse.down()
        await page.mouse.move(x + 2, y + height / 2, { steps: 8 })
        await page.mouse.up()
      }
    },

    async tapPreview (point) {
      const { x, y } = await locatePoint(point)
      await page.mouse.click(x, y)
    },

    /** Holds until the screen shows `expectedText`. */
    async longPressPreview (point, expectedText) {
      const { x, y } = await locatePoint(point)
      await page.mouse.move(x, y)
      await page.mouse.down()
      await phone.waitForText(expectedText).finally(() => page.mouse.up())
    },

    async spreadFingers () {
      const session = await page.context().newCDPSession(page)
      const [left, right] = await Promise.all([0, 1].map((x) => locatePoint({ x, y: 0.45 })))
      for (let step = 0; step <= 8; step++) {
        const offset = (0.12 + 0.02 * step) * (right.x - left.x)
        const touchPoints = [-offset, offset].map((dx, id) => ({ id, x: (left.x + right.x) / 2 + dx, y: left.y }))
        await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints })
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
      await session.detach()
    }
  }
}

/** Runs in a phone's frame. Returns the mean `red` and `green` of its camera's next frame, and its `edgeCount`. */
async function measureFrame ({ runtime: { services: { camera } } }) {
  const { promise, resolve } = Promise.withResolvers()
  const { jpegBytes } =
    await promise.finally(camera.subscribePreviewFrames({ maxEdgePx: 320, fps: 15, quality: 0.9 }, resolve))
  const context = new OffscreenCanvas(320, 180).getContext('2d')
  context.drawImage(await createImageBitmap(new Blob([jpegBytes])), 0, 0)
  // The rows below hold the frame strip.
  const { data } = context.getImageData(0, 0, 320, 150)
  const [reds, greens] = [0, 1].map((channel) => data.filter((_, index) => index % 4 === channel))
  const [red, green] = [reds, greens].map((levels) => levels.reduce((sum, level) => sum + level) / levels.length)
  return { red, green, edgeCount: greens.filter((level, index) => Math.abs(level - greens[index - 1]) > 48).length }
}

/** Resolves with the first measurement of a landscape camera's video that satisfies `predicate`. */
export async function waitForVideo (phone, predicate = Boolean) {
  let measurement = null
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    measurement = await phone.evaluateApp(measureFrame)
    if (predicate(measurement)) return measurement
  }
  throw new Error(`frame ${JSON.stringify(measurement)} does not satisfy ${predicate}`)
}
