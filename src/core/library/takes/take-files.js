// Removes the files of a deleted take, apart from the proxies that another take uses.

import { getTakeDirectory, listClipFilePaths } from './take.js'

const isJournal = (path) => path.endsWith('.jsonl')

/**
 * A shared proxy stays in its source take's directory, so that directory is in use while any take has a clip from it.
 */
const isDirectoryUsed = (takes, takeId) =>
  takes.some(({ id, clips }) => id === takeId || clips.some(({ sourceTakeId }) => sourceTakeId === takeId))

export async function removeTakeFiles ({ mediaStore, take, otherTakes, isTakeDeleted }) {
  const usedPaths = new Set(otherTakes.flatMap(({ clips }) => listClipFilePaths(clips)))
  for (const takeId of new Set([...take.clips.flatMap(({ sourceTakeId }) => sourceTakeId ?? []), take.id])) {
    if (takeId !== take.id && !await isTakeDeleted(takeId)) continue
    const directory = getTakeDirectory(takeId)
    const listUnusedPaths = async () => [
      ...listClipFilePaths(take.clips).filter((path) => path.startsWith(directory) && !usedPaths.has(path)),
      ...(await mediaStore.list(directory)).map(({ path }) => path).filter(isJournal)
    ]
    const paths = isDirectoryUsed(otherTakes, takeId) ? await listUnusedPaths() : [directory]
    for (const path of paths) await mediaStore.remove(path)
  }
}
