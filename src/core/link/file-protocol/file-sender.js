// Serves files that peers request by id. An id never becomes a path: `resolveSource` decides, on every request.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { createOutgoingFile } from './outgoing-file.js'

// The number of files whose hash state is kept, also across a reconnect, so that resuming does not hash them again.
// Above it, the least recently requested file is evicted.
const MAX_OPEN_FILE_COUNT = 64

/**
 * @param {object} options
 * @param {(request: { peer: object, fileId: string }) => { path: string, isComplete: () => boolean } | null}
 *   options.resolveSource Null refuses the request. It may be asynchronous. Until `isComplete()` the file may be absent
 *   or grow, but a byte of one `fileId` never changes. A source's optional `onProgress(offset)` gets the length that
 *   the receiver confirms in each request.
 */
export function createFileSender ({ hub, clock, crypto, mediaStore, resolveSource }) {
  const disposer = createDisposer()
  const files = new Map()

  const getKey = ({ peer, body }) => `${peer.deviceId} ${body.fileId}`

  function closeFile (key) {
    files.get(key)?.close()
    files.delete(key)
  }

  function handleRequest (event) {
    const { peer: { deviceId }, body: { fileId } } = event
    const key = getKey(event)
    const file = files.get(key) ??
      createOutgoingFile({ hub, clock, crypto, mediaStore, deviceId, fileId, resolveSource })
    files.delete(key)
    files.set(key, file)
    if (files.size > MAX_OPEN_FILE_COUNT) closeFile(files.keys().next().value)
    return file.handleRequest(event)
  }

  disposer.add(
    hub.onMessage('file/request', handleRequest),
    hub.onMessage('file/close', (event) => closeFile(getKey(event))),
    () => [...files.keys()].forEach(closeFile)
  )
  return { dispose: disposer.dispose }
}
