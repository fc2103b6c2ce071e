// The TallycutTranscoder module, after TallycutTranscoder.swift and TallycutTranscoderModule.kt. `phone.encoders`
// decodes and encodes.

import assert from 'node:assert/strict'
import { closeSync, openSync, writeSync } from 'node:fs'

import { AppError } from '#core/foundation/common/app-error.js'
import { TRANSCODER_MODULE } from '#platform/transcoder/transcoder-module.js'

import { appendFileRanges } from './file-ranges.js'

export function installTranscoderModule ({ host, phone }) {
  const controllersByJobId = new Map()
  const abortJobs = (message) => controllersByJobId.forEach((controller) => controller.abort(new Error(message)))

  const { emitEvent } = host.registerAppModule(TRANSCODER_MODULE, {
    async renderFile (jobId, jobJson) {
      const job = JSON.parse(jobJson)
      assert.ok(job.video || job.audio, `jobId ${jobId} has no track`)
      const controller = new AbortController()
      controllersByJobId.set(jobId, controller)
      const reportProgress = (fraction) => emitEvent('transcoderProgress', { jobId, fraction })
      if (job.video) phone.runningVideoJobCount++
      await phone.encoders.renderJob({ job, signal: controller.signal, reportProgress }).finally(() => {
        controllersByJobId.delete(jobId)
        if (job.video) phone.runningVideoJobCount--
      })
    },
    cancelJob (jobId) {
      controllersByJobId.get(jobId)?.abort(new AppError('transcoder/cancelled', `jobId ${jobId} was cancelled`))
    },
    async decodeAudio (path, startSample, sampleCount) {
      const channels = await phone.encoders.decodeAudio({ path, startSample, sampleCount })
      return Buffer.concat(channels.map(({ buffer }) => Buffer.from(buffer))).toString('base64')
    },
    appendRanges (outputPath, rangesJson) {
      host.device.assertFreeSpace?.()
      appendFileRanges(host.device.resolveMediaPath, outputPath, JSON.parse(rangesJson))
    },
    overwriteBytes (path, offset, bytesBase64) {
      const descriptor = openSync(host.device.resolveMediaPath(path), 'r+')
      writeSync(descriptor, bytesBase64, offset, 'base64')
      closeSync(descriptor)
    }
  })

  // iOS takes the hardware codecs from an app in the background.
  host.activity.subscribe((state) => {
    if (state === 'background' && phone.platform === 'ios') abortJobs('Operation Interrupted')
  })
  host.onExit(() => abortJobs('the process ended'))
}
