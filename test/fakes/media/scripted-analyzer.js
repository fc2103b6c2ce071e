// The TallycutAnalyzer module, after TallycutAnalyzer.swift and TallycutAnalyzerModule.kt. `phone.encoders` decodes.

import assert from 'node:assert/strict'

import { measureSamples } from '#dev/stand-ins/transcoder/level-meter.js'
import { ANALYZER_MODULE } from '#platform/transcoder/analyzer-module.js'

export function installAnalyzerModule ({ host, phone }) {
  host.registerAppModule(ANALYZER_MODULE, {
    async measureLevels (path, startSample, sampleCount) {
      const channels = await phone.encoders.decodeAudio({ path, startSample, sampleCount })
      return Buffer.from(measureSamples(...channels)).toString('base64')
    },
    async createThumbnail (path, atUs, longEdgePx, isExact) {
      // Swift traps when it converts a NaN to an integer.
      assert.ok(atUs >= 0 && longEdgePx > 0, `atUs ${atUs} or longEdgePx ${longEdgePx} is invalid`)
      return (await phone.encoders.decodeFrame({ path, atUs, longEdgePx, isExact })).toString('base64')
    }
  })
}
