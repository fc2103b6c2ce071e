// Indexes a fragmented Android recording. Its empty `moov` states a duration of 0, which the gallery would show.

import { findTopLevelBox, openBoxReader } from '#core/foundation/mp4/boxes.js'
import { createMp4Indexer } from '#core/foundation/mp4/mp4-indexer.js'

import { writeIndex } from './write-index.js'

/** `services` are those of `writeIndex`. */
export async function indexRecording (services, path) {
  const { mediaStore } = services
  const reader = await openBoxReader({ mediaStore, path })
  const firstBox = await findTopLevelBox(reader, ['moov', 'mdat'])
  if (firstBox?.type !== 'moov') return

  // A kill between the two writes of an earlier attempt leaves its index after the fragments.
  const unusedIndex = await findTopLevelBox(reader, ['moov'], firstBox.endOffset)
  if (unusedIndex) await mediaStore.truncate(path, unusedIndex.offset)
  await writeIndex(services, path, await createMp4Indexer({ mediaStore, path }).buildIndex())
}
