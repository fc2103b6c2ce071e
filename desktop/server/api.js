// The page's calls: `GET /api/state` streams the state, `GET /api/thumbnail?id=` gives a take's JPEG, and
// `POST /api/<action>` runs an action with one argument.

import { text } from 'node:stream/consumers'

import { AppError, serializeError } from '#core/foundation/common/app-error.js'
import {
  defineArray, defineString, findSchemaViolation, NULL_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'

const STATE_INTERVAL_MS = 250
const MAX_BODY_BYTES = 1024 * 1024

const TEXT_SCHEMA = defineString(4096)
const ARGUMENT_SCHEMAS = new Map(Object.entries({
  startPairing: UUID_SCHEMA,
  confirmCode: NULL_SCHEMA,
  rejectCode: NULL_SCHEMA,
  cancelPairing: NULL_SCHEMA,
  deletePhone: UUID_SCHEMA,
  addAddress: TEXT_SCHEMA,
  removeAddress: TEXT_SCHEMA,
  requestThumbnail: TEXT_SCHEMA,
  importGroups: defineArray(TEXT_SCHEMA),
  stopImport: TEXT_SCHEMA,
  importDirectory: TEXT_SCHEMA,
  stopDirectoryImport: NULL_SCHEMA,
  openGroupDirectory: TEXT_SCHEMA,
  scanLibrary: NULL_SCHEMA,
  dismissNotice: TEXT_SCHEMA
}))

function streamState (companion, response) {
  let sentText = null

  function sendState () {
    const stateText = JSON.stringify(companion.getState())
    if (stateText === sentText || response.writableNeedDrain) return
    sentText = stateText
    response.write(`data: ${stateText}\n\n`)
  }

  const timer = setInterval(sendState, STATE_INTERVAL_MS)
  response.on('close', () => clearInterval(timer))
  response.writeHead(200, { 'Content-Type': 'text/event-stream' })
  sendState()
}

async function runAction (companion, actionName, request, response) {
  if (!(request.headers['content-length'] <= MAX_BODY_BYTES)) return response.writeHead(413).end()
  const argument = await text(request).then(JSON.parse).catch(() => undefined)
  const violation = findSchemaViolation(ARGUMENT_SCHEMAS.get(actionName), argument)
  if (violation) return response.writeHead(400).end(`argument of ${actionName}: ${violation}`)

  let problem = null
  try {
    await companion.actions[actionName](argument)
  } catch (error) {
    if (!(error instanceof AppError)) throw error
    problem = serializeError(error)
  }
  response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify({ problem }))
}

function sendThumbnail (companion, groupId, response) {
  const bytes = companion.findThumbnail(groupId)
  if (bytes) response.writeHead(200, { 'Content-Type': 'image/jpeg' }).end(bytes)
  else response.writeHead(204).end()
}

export async function handleApiRequest (companion, { path, query }, request, response) {
  const name = path.slice('/api/'.length)
  if (request.method === 'GET' && name === 'state') streamState(companion, response)
  else if (request.method === 'GET' && name === 'thumbnail') sendThumbnail(companion, query.get('id'), response)
  else if (request.method === 'POST' && ARGUMENT_SCHEMAS.has(name)) await runAction(companion, name, request, response)
  else response.writeHead(404).end()
}
