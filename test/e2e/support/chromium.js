// Launches the machine's own Chromium or Chrome: the one that CHROMIUM_PATH names, or else the first one found.

import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

import { chromium } from 'playwright-core'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']
const INSTALL_PATHS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe'
]

function findChromium () {
  const searchPaths = process.env.PATH.split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
  const executablePath = process.env.CHROMIUM_PATH ||
    [...searchPaths, ...INSTALL_PATHS].find((path) => existsSync(path))
  if (!executablePath) {
    throw new Error(`none of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`)
  }
  return executablePath
}

export function launchChromium () {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--autoplay-policy=no-user-gesture-required',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream'
    ]
  })
}
