// The phone's transcoder adapter and media store on a real directory.

import { execFileSync, spawnSync } from 'node:child_process'
import { EventEmitter, once } from 'node:events'
import fs from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { AppError } from '#core/foundation/common/app-error.js'
import { createMediaStore } from '#platform/storage/media-store.js'
import { ANALYZER_MODULE } from '#platform/transcoder/analyzer-module.js'
import { createPhoneAnalyzer } from '#platform/transcoder/phone-analyzer.js'
import { createPhoneTranscoder } from '#platform/transcoder/phone-transcoder.js'
import { TRANSCODER_MODULE } from '#platform/transcoder/transcoder-module.js'
import { createNodeCrypto } from '#test/fakes/fake-crypto.js'
import { createFakeSystem } from '#test/fakes/fake-system.js'
import { createAdapterRig } from '#test/fakes/media/adapter-rig.js'
import { createNodeFileModules } from '#test/fakes/node-file-modules.js'
import { encodeRecording } from '#test/integration/mp4/recording-files.js'

export const encodeFragmentedFile = (movieFlags = '') =>
  encodeRecording(`-c:v libx264 -preset ultrafast -movflags frag_keyframe+empty_moov+skip_trailer${movieFlags} -f mp4`)

/** Returns an adapter rig whose media store and transcoder adapter use a new directory. */
export async function createDirectoryRig (context, options) {
  const directory = await fs.mkdtemp(join(tmpdir(), 'tallycut-transcoder-'))
  context.after(() => fs.rm(directory, { recursive: true }))
  const { state: volume, ...fileModules } = createNodeFileModules(directory)
  const mediaStore = createMediaStore({ ...fileModules, crypto: createNodeCrypto() })
  const resolveMediaPath = (path) => join(directory, path)
  const rig = createAdapterRig({ ...options, mediaStore, resolveMediaPath })
  context.after(rig.host.exit)
  const services = {
    ...rig.services, transcoderModule: rig.loadNativeModule(TRANSCODER_MODULE), system: createFakeSystem()
  }
  const transcoder = {
    ...createPhoneTranscoder({ ...services, platform: options.platform }),
    ...createPhoneAnalyzer({ ...services, analyzerModule: rig.loadNativeModule(ANALYZER_MODULE) })
  }
  return { ...rig, ...services, resolveMediaPath, transcoder, volume }
}

/** The rig's encoder leaves each render job pending until the test ends it. */
export async function createTranscoderRig (context, platform = 'ios') {
  const events = new EventEmitter()
  const createEncoders = ({ mediaStore }) => ({
    async renderJob (run) {
      await mediaStore.append(run.job.outputPath, new Uint8Array(8))
      return new Promise((resolve, reject) => events.emit('job', {
        ...run, finishJob: resolve, failJob: (code, message = 'failure') => reject(new AppError(code, message))
      }))
    }
  })
  const rig = await createDirectoryRig(context, { platform, createEncoders })
  const listArguments = (options, path) => [...`-v error ${options}`.split(' '), '-i', rig.resolveMediaPath(path)]

  return {
    ...rig,
    waitForJob: async () => (await once(events, 'job'))[0],
    runFfprobe: (options, path) => JSON.parse(execFileSync('ffprobe', listArguments(`-of json ${options}`, path))),
    /** One line for each decoded frame of both tracks, with its time and hash, followed by ffmpeg's errors. */
    hashFrames (path) {
      const { stdout, stderr } = spawnSync('ffmpeg', [...listArguments('-nostdin', path), '-f', 'framemd5', '-'])
      return `${stdout}${stderr}`
    }
  }
}
