// Reads a phone's disk directly, below the app and its vault.

const HEADER_BYTES = 200

export function getRawSizeBytes (phone, path) {
  const lastChunk = phone.files.get(path)?.at(-1)
  return lastChunk ? lastChunk.offset + lastChunk.bytes.length : 0
}

/** Returns the true time of the first frame if `chunks` are plaintext media, and otherwise null. */
export function readFirstFrameUs (chunks) {
  const header = Buffer.concat(chunks.map(({ bytes }) => bytes), HEADER_BYTES).toString('latin1')
  const match = /"firstFrameTrueUs":(\d+)/.exec(header)
  return match && Number(match[1])
}

/** Returns `{ path, startUs }` for each plaintext recording or proxy, whatever its name is. */
export const listPlaintextFiles = (phone) => [...phone.files]
  .map(([path, chunks]) => ({ path, startUs: readFirstFrameUs(chunks) }))
  .filter(({ startUs }) => startUs !== null)
