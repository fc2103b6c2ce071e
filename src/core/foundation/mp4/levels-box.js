// A proxy carries its own levels (audio/level-format.js) in top-level boxes that players skip. So they are sent,
// verified, encrypted and deleted with it. The indexer joins them into one box after the full `moov`.

import { findTopLevelBox, openBoxReader } from './boxes.js'

export const LEVELS_BOX_TYPE = 'tclv'

/** Resolves to the levels of an indexed proxy, or to null if it has none. */
export async function readMp4Levels ({ mediaStore, path }) {
  const reader = await openBoxReader({ mediaStore, path })
  const moov = await findTopLevelBox(reader, ['moov'])
  const box = moov && await reader.readBox(moov.endOffset)
  return box?.type === LEVELS_BOX_TYPE ? reader.readBody(box) : null
}
