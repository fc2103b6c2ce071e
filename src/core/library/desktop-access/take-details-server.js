// Answers a desktop's requests for what must be computed from a take's media: its thumbnail and its clips' gains.
// Neither is given for a take whose files are locked.

import { selectAllRecordings } from '#core/capture/recordings/recordings-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { listProxyPaths } from '#core/library/takes/take.js'
import { selectAllTakes, selectTakeById } from '#core/library/takes/takes-slice.js'
import { getClipThumbnailSource } from '#core/library/thumbnails/thumbnail-sources.js'

import { MAX_THUMBNAIL_LENGTH } from './desktop-protocol.js'

/** One second into the take, on the opening camera or else on any. */
function getTakeThumbnailSource ({ clips, fps, initialSlot }) {
  const playableClips = clips.filter(({ proxyPath }) => proxyPath)
  const clip = playableClips.find(({ slot }) => slot === initialSlot) ?? playableClips[0]
  return clip && getClipThumbnailSource({ clip, fps, takeFrame: fps })
}

/** Returns a Map from take id to `{ path, atMs }`. A host's proxy is preferred to its own recording. */
const indexThumbnailSources = (recordings, takes, lockedPaths) => new Map([
  ...recordings
    .filter(({ type, status }) => type === 'video' && status === 'complete')
    .map(({ take, path }) => [take.id, { path, atMs: 0 }]),
  ...takes.map((take) => [take.id, getTakeThumbnailSource(take)])
].filter(([, source]) => source && !lockedPaths.has(source.path)))

/** `measureClipGains(take)` resolves to the factor that loudness normalization applies to each clip, by its id. */
export function createTakeDetailsServer ({ store, hub, loadThumbnail, measureClipGains, selectLockedPaths }) {
  const disposer = createDisposer()
  const selectSources = createSelector([selectAllRecordings, selectAllTakes, selectLockedPaths], indexThumbnailSources)

  async function getThumbnail ({ body: { takeId } }) {
    const source = selectSources(store.getState()).get(takeId)
    const jpegBase64 = source && (await loadThumbnail(source))?.split(',')[1]
    return { jpegBase64: jpegBase64?.length <= MAX_THUMBNAIL_LENGTH ? jpegBase64 : null }
  }

  async function getGains ({ body: { takeId } }) {
    const take = selectTakeById(store.getState(), takeId)
    if (!take?.isStopped) throw new AppError('file/unavailable', `takeId ${takeId} is not in the catalog`)
    const isLocked = listProxyPaths(take.clips).some((path) => selectLockedPaths(store.getState()).has(path))
    return { gainsByClipId: isLocked ? null : await measureClipGains(take) }
  }

  disposer.add(hub.onCommand('desktop/get-thumbnail', getThumbnail), hub.onCommand('desktop/get-gains', getGains))
  return {
    selectThumbnailTakeIds: createSelector([selectSources], (sources) => [...sources.keys()]),
    dispose: disposer.dispose
  }
}
