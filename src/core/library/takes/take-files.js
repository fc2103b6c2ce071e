// Removes the files of deleted takes, apart from the proxies that another take uses.

import { getTakeDirectory, listClipFilePaths } from './take.js'

const isJournal = (path) => path.endsWith('.jsonl')

/** The ids of the takes in whose directories `take` has files. A shared proxy stays in that of its source take. */
const listDirectoryIds = ({ id, clips }) => [...clips.flatMap(({ sourceTakeId }) => sourceTakeId ?? []), id]

/** Returns `removeTakeFiles(take)`. `isTakeDeleted` must be true for each take that is passed to it. */
export function createTakeFileRemover ({ mediaStore, remainingTakes, isTakeDeleted }) {
  const usedPaths = new Set(remainingTakes.flatMap(({ clips }) => listClipFilePaths(clips)))
  const usedDirectoryIds = new Set(remainingTakes.flatMap(listDirectoryIds))

  const listUnusedPaths = async (take, directory) => [
    ...listClipFilePaths(take.clips).filter((path) => path.startsWith(directory) && !usedPaths.has(path)),
    ...(await mediaStore.list(directory)).map(({ path }) => path).filter(isJournal)
  ]

  return async function removeTakeFiles (take) {
    for (const takeId of new Set(listDirectoryIds(take))) {
      if (!await isTakeDeleted(takeId)) continue
      const directory = getTakeDirectory(takeId)
      const paths = usedDirectoryIds.has(takeId) ? await listUnusedPaths(take, directory) : [directory]
      for (const path of paths) await mediaStore.remove(path)
    }
  }
}
