// Operates the control strip and the gestures on the picture.

import { setTimeout as waitForDelay } from 'node:timers/promises'

const POLL_INTERVAL_MS = 100
const MAX_POLL_COUNT = 300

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
        if (dragCount > MAX_POLL_COUNT) throw new Error(`ruler ${label} does not reach ${valueText}`)
        const { x, y, width, height } = await ruler.boundingBox()
        await page.mouse.move(x + width - 2, y + height / 2)
        await page.mouse.down()
        await page.mouse.move(x + 2, y + height / 2, { steps: 8 })
        await page.mouse.up()
      }
    },

    async tapPicture (point) {
      const { x, y } = await locatePoint(point)
      await page.mouse.click(x, y)
    },

    /** Holds until the screen shows `expectedText`. */
    async holdPicture (point, expectedText) {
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
    },

    /** Resolves with the first measurement of the adjusted camera's preview that satisfies `predicate`. */
    async waitForPreview (predicate = Boolean) {
      let measurement = null
      for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
        measurement = await phone.getFrame().evaluate(measurePreview)
        if (measurement && predicate(measurement)) return measurement
        await waitForDelay(POLL_INTERVAL_MS)
      }
      throw new Error(`preview ${JSON.stringify(measurement)} does not satisfy ${predicate}`)
    }
  }
}

/** Runs in the phone's frame. Returns the mean `red`, `green` and `blue`, and `edgeCount`, without the frame strip. */
function measurePreview () {
  const image = [...document.querySelectorAll('[aria-label^="Adjusting camera"] img')].findLast(({ complete }) => complete)
  if (!image) return null
  const context = new OffscreenCanvas(320, 180).getContext('2d')
  context.drawImage(image, 0, 0, 320, 180)
  const { data } = context.getImageData(0, 0, 320, 150)
  const [reds, greens, blues] = [0, 1, 2].map((channel) => data.filter((_, index) => index % 4 === channel))
  const [red, green, blue] = [reds, greens, blues].map((levels) => levels.reduce((sum, level) => sum + level) / levels.length)
  return { red, green, blue, edgeCount: greens.filter((level, index) => Math.abs(level - greens[index - 1]) > 48).length }
}
