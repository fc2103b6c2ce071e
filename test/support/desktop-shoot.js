// A Deck with two cameras in a desktop rig, and what the companion wrote for their takes.

import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { basename, join } from 'node:path'

import { weakMapMemoize } from '@reduxjs/toolkit'

import { computeFileFingerprint } from '#core/foundation/storage/file-fingerprint.js'
import { runTool, splitArguments } from '#test/fakes/media/ffmpeg.js'

import { buildReadyTake } from './editor-takes.js'
import { TIMELINE_READERS } from './timelines/timeline-assertions.js'

/** Resolves to each format's text by its label. A text is empty if its file does not exist. */
export const readTimelineTexts = async (directory) =>
  Object.fromEntries(await Promise.all(Object.keys(TIMELINE_READERS).map(async (label) => {
    const path = join(directory, `${basename(directory)}_${label}.${label === 'Final-Cut' ? 'fcpxml' : 'xml'}`)
    return [label, await readFile(path, 'utf8').catch(() => '')]
  })))

const encodeProxy = weakMapMemoize((frameCount) => runTool('ffmpeg', splitArguments(
  `-f lavfi -i color=s=64x36:r=25 -f lavfi -i anullsrc=r=8000:cl=mono -t ${frameCount / 25} -c:v libx264 ` +
  '-preset ultrafast -c:a aac -movflags empty_moov+delay_moov -f mp4 -')))

export async function addDeckShoot (rig) {
  const host = await rig.addPhone({ name: 'Deck' })
  const cameras = [await rig.addPhone({ name: 'Wide' }), await rig.addPhone({ name: 'Guest' })]
  const { mediaStore } = host.services

  async function writeProxy (takeId, frameCount) {
    const proxyId = randomUUID()
    const path = `takes/${takeId}/${proxyId}.mp4`
    await mediaStore.put(path, await encodeProxy(frameCount))
    const sizeBytes = await mediaStore.getSizeBytes(path)
    return {
      proxyId, proxyPath: path, proxyBytesTotal: sizeBytes, proxyBytesReceived: sizeBytes, isProxyVerified: true
    }
  }

  /** 250 frames, switched from camera 1 to camera 2 at frame 100. Camera 2's proxy is in two files. */
  async function addTake ({ sizeBytes, clipFields, ...takeFields } = {}) {
    const clips = [{ slot: 1, offsetMs: -95 }, { slot: 2, offsetMs: 330, skewPpm: 2000, ...clipFields }]
    const switches = [{ atFrame: 100, slot: 2 }]
    const take = buildReadyTake({ hostRole: 'deck', soundMode: 'follow', clips, switches, ...takeFields })
    const recordings = []
    for (const [index, camera] of cameras.entries()) {
      const recording = recordings[index] = await camera.addClip({ take, host, slot: index + 1, sizeBytes })
      const fingerprint = await computeFileFingerprint({ ...camera.services, ...recording })
      const partialProxy = index === 1 ? { ...await writeProxy(take.id, 150), remainderStartMs: 5000 } : null
      const proxy = await writeProxy(take.id, partialProxy ? 125 : 250)
      Object.assign(take.cameras[index], { deviceId: camera.id, name: camera.name })
      Object.assign(take.clips[index], { deviceId: camera.id, id: recording.id, fingerprint, partialProxy, ...proxy })
    }
    await host.controllers.takes.createTake(take)
    const readOriginal = (index) => cameras[index].services.mediaStore.get(recordings[index].path)
    return { take, recordings, readOriginal }
  }

  return { host, cameras, addTake }
}
