// Gives the simulated phones the emulators' settings. A request waits until the emulators are ready.

import { waitForEmulators } from './emulators.js'
import { FIREBASE_SETTINGS_PATH } from './settings-path.js'

const UNCONFIGURED_SETTINGS = { projectId: '' }

export async function serveFirebaseSettings (request, response, next) {
  if (request.url !== FIREBASE_SETTINGS_PATH) return next()
  // The process that started the emulators already logs their failure.
  const settings = await waitForEmulators().catch(() => UNCONFIGURED_SETTINGS)
  response.writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' })
  response.end(JSON.stringify(settings))
}
