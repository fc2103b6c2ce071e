// The part of "Even out the sound" that another program's timeline can carry: one gain for each clip.

import { selectRenderPlan } from '#core/editing/editor/editor-selectors.js'
import { listProxyPaths } from '#core/library/takes/take.js'

/** Resolves to the factor by which the export multiplies the sound mode's gain, by the id of each heard clip. */
export async function measureClipGains (take, prepareAudioPlan) {
  const { audio } = selectRenderPlan(take)
  const preparedItems = (await prepareAudioPlan(audio)).tracks.flat()
  const clipIdsByPath = new Map(take.clips.flatMap((clip) => listProxyPaths([clip]).map((path) => [path, clip.id])))
  return Object.fromEntries(audio.tracks.flat()
    .map(({ path, gain }, index) => [clipIdsByPath.get(path), gain === 0 ? 1 : preparedItems[index].gain / gain]))
}
