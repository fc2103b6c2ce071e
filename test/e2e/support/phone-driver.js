// Drives one simulated phone from a test.

import { mkdir, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'

const FULL_SIZE_VIEWPORT = { width: 2600, height: 2000 }

export function createPhoneDriver ({ page, phoneNumber, waitUntilReady }) {
  const frameName = `phone-${phoneNumber}`
  const iframe = page.locator(`iframe[name="${frameName}"]`)
  const screen = iframe.contentFrame()
  const getFrame = () => page.frame(frameName)
  /** A string `name` is the button's whole accessible name. */
  const getButton = (name) => screen.getByRole('button', { name, exact: true })
  const dispatchAction = (name, payload) =>
    page.evaluate(([name, payload]) => { window.simulator.actions[name](payload) }, [name, payload])
  const waitForPaint = () =>
    page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))))

  /** Runs `callback({ runtime, navigationRef }, argument)` in the phone's frame. */
  async function evaluateApp (callback, argument) {
    const app = await getFrame().evaluateHandle(() => window.app)
    return app.evaluate(callback, argument)
  }

  /** Sets controls by name; dev/controls/ lists them. */
  async function setControls (values) {
    await dispatchAction('setControls', { phoneNumber, values })
    await waitUntilReady()
    await waitForPaint()
  }

  return {
    number: phoneNumber,
    /** A Playwright FrameLocator for the app. It stays valid across restarts. */
    screen,
    getFrame,
    evaluateApp,
    setControls,
    getState: () => evaluateApp(({ runtime }) => runtime.store.getState()),
    getButton,
    pressButton: (name) => getButton(name).click(),
    waitForText: (text) => screen.getByText(text).filter({ visible: true }).first().waitFor(),
    openRoute: (...route) => evaluateApp(({ navigationRef }, route) => navigationRef.current.navigate(...route), route),

    /** Gives the running app the screen of another `model`. */
    async resizeScreen ({ model, isLandscape }) {
      await dispatchAction('setModel', { phoneNumber, model })
      await setControls({ isLandscape })
    },

    /** Kills the app without warning and waits until it has started again. */
    async restartApp () {
      await dispatchAction('restartApp', phoneNumber)
      await waitUntilReady()
    },

    /** Copies a file from the phone's `mediaStore` to `outputPath`. */
    async saveMediaFile (path, outputPath) {
      const bytes = await evaluateApp(({ runtime }, path) => runtime.services.mediaStore.get(path), path)
      await mkdir(dirname(outputPath), { recursive: true })
      await writeFile(outputPath, bytes)
    },

    /** Saves the screen at full size, with its notch and home bar. */
    async saveScreenshot (path) {
      const viewport = page.viewportSize()
      await page.setViewportSize(FULL_SIZE_VIEWPORT)
      await waitForPaint()
      await iframe.screenshot({ path })
      await page.setViewportSize(viewport)
      await waitForPaint()
    }
  }
}
