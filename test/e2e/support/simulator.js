// Opens the simulator in Chromium for a test. Closing it fails if the console showed an error.

import assert from 'node:assert/strict'

import { PHONES_STORAGE_KEY } from '#dev/page/storage-keys.js'

import { launchChromium } from './chromium.js'
import { createPhoneDriver } from './phone-driver.js'
import { startSimulatorServer } from './simulator-server.js'

const LAPTOP_VIEWPORT = { width: 1440, height: 820 }
const ACTION_TIMEOUT_MS = 30_000
const START_TIMEOUT_MS = 120_000
// Smooth viewfinders and previews take most of a core, and change no recording.
const DEFAULT_CONTROLS = { maxLiveFps: 3 }

function createStorageState (origin, phones) {
  const storedPhones = phones.map(({ model, ...controls }, index) =>
    ({ number: index + 1, model, controls: { ...DEFAULT_CONTROLS, ...controls } }))
  const localStorage = [{ name: PHONES_STORAGE_KEY, value: JSON.stringify(storedPhones) }]
  return { cookies: [], origins: [{ origin, localStorage }] }
}

/** Returns an array that collects the page's console errors and uncaught exceptions. */
function collectConsoleErrors (page) {
  const consoleErrors = []
  page.on('console', (message) => { if (message.type() === 'error') consoleErrors.push(message.text()) })
  page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message))
  return consoleErrors
}

/** Waits until every phone's app has started. An uncaught exception rejects at once. */
function waitForPhones (page) {
  const areAppsReady = () => window.simulator?.store.getState().phones.every(({ indicators }) => indicators.isReady)
  return new Promise((resolve, reject) => {
    page.once('pageerror', reject)
    page.waitForFunction(areAppsReady, null, { timeout: START_TIMEOUT_MS })
      .then(resolve, reject)
      .finally(() => page.off('pageerror', reject))
  })
}

/**
 * @param {object} [options] Other keys go to Playwright's `newContext`, such as `viewport` and `colorScheme`.
 * @param {object[]} [options.phones] One entry for each device: its initial control values, and optionally `model`
 *   (`phone`, `smallPhone` or `tablet`).
 * @param {() => void} [options.initScript] Runs in every frame before its own scripts.
 * @param {() => Promise<{ url: string, close: () => void }>} [options.startServer]
 */
export async function openSimulator ({
  phones = [{}, {}, {}, {}],
  initScript,
  startServer = startSimulatorServer,
  ...contextOptions
} = {}) {
  const server = await startServer()
  const browser = await launchChromium().catch((error) => {
    server.close()
    throw error
  })
  const storageState = createStorageState(server.url, phones)
  const context = await browser.newContext({
    viewport: LAPTOP_VIEWPORT, reducedMotion: 'reduce', storageState, ...contextOptions
  })
  context.setDefaultTimeout(ACTION_TIMEOUT_MS)
  context.setDefaultNavigationTimeout(START_TIMEOUT_MS)
  if (initScript) await context.addInitScript(initScript)
  const page = await context.newPage()
  const consoleErrors = collectConsoleErrors(page)
  const waitUntilReady = () => waitForPhones(page)

  async function close () {
    await browser.close()
    server.close()
    assert.ok(consoleErrors.length === 0, `console errors:\n${[...new Set(consoleErrors)].join('\n')}`)
  }

  try {
    await Promise.all([page.goto(server.url), waitUntilReady()])
  } catch (error) {
    await close()
    throw error
  }

  return {
    url: server.url,
    page,
    phones: phones.map((_, index) => createPhoneDriver({ page, phoneNumber: index + 1, waitUntilReady })),
    consoleErrors,
    close,
    /** Opens each phone's role screen and pairs it with phone 1. By default a Lead and its cameras. */
    setUpShoot: ({ roles = phones.map((_, index) => index === 0 ? 'lead' : 'camera') } = {}) =>
      page.evaluate((roles) => window.simulator.setUpShoot(roles), roles),
    /** Moves every phone's clock ahead, at up to 30 times real time. Connections and recordings continue. */
    skipAhead: (durationMs) =>
      page.evaluate((durationMs) => window.simulator.sceneClock.skipAhead(durationMs), durationMs),
    /** Downloads the newest item through the page's photo library panel. */
    async downloadLibraryItem (outputPath) {
      await page.getByRole('button', { name: 'Photo library' }).click()
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        page.getByRole('link', { name: 'Download' }).first().click()
      ])
      await download.saveAs(outputPath)
      await page.getByRole('button', { name: 'Close panel' }).click()
    },
    async reloadPage () {
      await page.reload()
      await waitUntilReady()
    }
  }
}
