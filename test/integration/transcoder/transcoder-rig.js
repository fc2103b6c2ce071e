// The phone's transcoder adapter and media store on a real directory. The scripted module overwrites real
// bytes, and leaves each render job for the test to end.

import { execFileSync, spawnSync } from 'node:child_process'
import { EventEmitter, once } from 'node:events'
import fs from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { AppError } from '#core/foundation/common/app-error.js'
import { createMediaStore } from '#platform/storage/media-store.js'
import { createPhoneTranscoder } from '#platform/transcoder/phone-transcoder.js'
import { createNodeCrypto } from '#test/fakes/fake-crypto.js'
import { createFakeLogger, createFakeSystem } from '#test/fakes/fake-system.js'
import { createNodeFileModules } from '#test/fakes/node-file-modules.js'
import { encodeRecording } from '#test/integration/mp4/recording-files.js'

export const encodeFragmentedFile = (movieFlags = '') =>
  encodeRecording(`-c:v libx264 -preset ultrafast -movflags frag_keyframe+empty_moov+skip_trailer${movieFlags} -f mp4`)

function createScriptedModule (directory, mediaStore) {
  const events = new EventEmitter()
  const cancelledJobIds = []

  return {
    events,
    cancelledJobIds,
    async renderFile (jobId, jobJson) {
      const job = JSON.parse(jobJson)
      await mediaStore.append(job.outputPath, new Uint8Array(8))
      return new Promise((resolve, reject) => events.emit('job', {
        job,
        finishJob: resolve,
        failJob: (code, message = 'failure') => reject(new AppError(code, `TallycutTranscoder.renderFile: ${message}`)),
        reportProgress: (fraction) => events.emit('transcoderProgress', { jobId, fraction })
      }))
    },
    async cancelJob (jobId) { cancelledJobIds.push(jobId) },
    async overwriteBytes (path, offset, bytesBase64) {
      const handle = await fs.open(join(directory, path), 'r+')
      await handle.write(bytesBase64, offset, 'base64').finally(() => handle.close())
    },
    addEventListener (name, listener) {
      events.on(name, listener)
      return () => events.off(name, listener)
    }
  }
}

export async function createTranscoderRig (context, platform = 'ios') {
  const directory = await fs.mkdtemp(join(tmpdir(), 'tallycut-transcoder-'))
  context.after(() => fs.rm(directory, { recursive: true }))
  const { state: volume, ...fileModules } = createNodeFileModules(directory)
  const crypto = createNodeCrypto()
  const mediaStore = createMediaStore({ ...fileModules, crypto })
  const transcoderModule = createScriptedModule(directory, mediaStore)
  const services = { transcoderModule, mediaStore, crypto, system: createFakeSystem(), logger: createFakeLogger() }
  const listArguments = (options, path) => [...`-v error ${options}`.split(' '), '-i', join(directory, path)]

  return {
    ...services,
    volume,
    transcoder: createPhoneTranscoder({ ...services, platform }),
    waitForJob: async () => (await once(transcoderModule.events, 'job'))[0],
    runFfprobe: (options, path) => JSON.parse(execFileSync('ffprobe', listArguments(`-of json ${options}`, path))),
    /** One line for each decoded frame of both tracks, with its time and hash, followed by ffmpeg's errors. */
    hashFrames (path) {
      const { stdout, stderr } = spawnSync('ffmpeg', [...listArguments('-nostdin', path), '-f', 'framemd5', '-'])
      return `${stdout}${stderr}`
    }
  }
}
