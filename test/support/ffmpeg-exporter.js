// The arguments of `writeExport` on a real directory, with the phone suite's ffmpeg codecs on the real clock.

import { mkdir, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'

import { createMediaStore } from '#platform/storage/media-store.js'
import { createNodeCrypto } from '#test/fakes/fake-crypto.js'
import { appendFileRanges } from '#test/fakes/media/file-ranges.js'
import { decodeInterleavedAudio, mixJobAudio } from '#test/fakes/media/job-audio.js'
import { encodeJob } from '#test/fakes/media/job-renderer.js'
import { createNodeFileModules } from '#test/fakes/node-file-modules.js'

/** `getEncoderOptions(job)` returns the `encoderOptions` of `buildH264Options`. */
export function createFfmpegExporter ({ directory, getEncoderOptions = () => '' }) {
  const resolveMediaPath = (path) => join(directory, path)
  const fileModules = createNodeFileModules(directory, { maxReadBytes: Infinity })
  const decodeSource = (path, ...range) => decodeInterleavedAudio(resolveMediaPath(path), ...range)

  return {
    resolveMediaPath,
    mediaStore: createMediaStore({ ...fileModules, crypto: createNodeCrypto() }),
    codecs: {
      async encodeTrack (job) {
        const samples = job.audio && await mixJobAudio(job.audio, decodeSource)
        const bytes = await encodeJob({ job, samples, resolveMediaPath, encoderOptions: getEncoderOptions(job) })
        await mkdir(dirname(resolveMediaPath(job.outputPath)), { recursive: true })
        await writeFile(resolveMediaPath(job.outputPath), bytes)
      },
      appendRanges: async (outputPath, ranges) => appendFileRanges(resolveMediaPath, outputPath, ranges)
    }
  }
}
