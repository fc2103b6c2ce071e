// Writes a recording and its live proxy with one ffmpeg process. Each fragment reaches its file at a fixed virtual
// time, however slow the machine is, so a kill always leaves the same file.

import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { renameSync } from 'node:fs'
import { extname } from 'node:path'
import { text } from 'node:stream/consumers'

import { createLevelMeter } from '#dev/stand-ins/transcoder/level-meter.js'

import { runTool, SAMPLE_RATE_HZ } from './ffmpeg.js'
import { createFragmentReader } from './fragment-reader.js'
import { drawFrameLabel } from './frame-label.js'
import { insertLevelsBox } from './media-analysis.js'
import { buildRecordingArguments } from './recording-arguments.js'

// ffmpeg needs some input past the end of a fragment before it writes that fragment.
const FRAGMENT_LATENCY_SECONDS = 0.5
// The first six values of a track's matrix for a clockwise quarter turn, and their offset from the type of a `tkhd`
// box.
const QUARTER_TURN_MATRIX = [0, 0x10000, 0, -0x10000, 0, 0]
const MATRIX_OFFSET = 44

export function createMovieWriter ({ device, phone, time, clip, appendBytes }, { path, proxy, format, onProxyError }) {
  const container = extname(path).slice(1)
  // iOS rotates the frames. Android stores the sensor's frames and a rotation.
  const isStoredRotated = device.platform === 'android' && format.height > format.width
  const getFragmentSeconds = (fps) => Math.round(fps) / fps
  const levelMeter = createLevelMeter()
  let encoder = null
  let label = null
  let frameCount = 0
  let isProxyActive = Boolean(proxy)

  function writeOriginal (bytes, fragmentIndex) {
    if (isStoredRotated && fragmentIndex === 0) {
      const offset = bytes.indexOf('tkhd') + MATRIX_OFFSET
      QUARTER_TURN_MATRIX.forEach((value, index) => bytes.writeInt32BE(value, offset + 4 * index))
    }
    appendBytes(path, bytes)
  }

  function writeProxy (bytes) {
    try {
      if (isProxyActive) appendBytes(proxy.path, insertLevelsBox(bytes, levelMeter.takeBytes()))
    } catch (error) {
      onProxyError(error)
    }
  }

  function startEncoder (firstFrameUs) {
    const args = buildRecordingArguments({ device, clip, container, format, proxy, isStoredRotated })
    const child = spawn('ffmpeg', args, { stdio: Array(6).fill('pipe') })
    // A failure is reported by the exit status.
    for (const pipe of child.stdio) pipe.on('error', () => {})
    const createFile = (pipeIndex, fps, writeBytes) =>
      ({ readFragment: createFragmentReader(child.stdio[pipeIndex]), fps, writeBytes, fragmentCount: 0 })
    const files = [createFile(4, format.fps, writeOriginal)]
    if (proxy) files.push(createFile(5, proxy.numerator / proxy.denominator, writeProxy))
    return { child, files, firstFrameUs, exit: Promise.all([once(child, 'close'), text(child.stderr)]) }
  }

  async function assertEncoderSucceeded () {
    const [[exitCode], errorText] = await encoder.exit
    if (exitCode !== 0) throw new Error(`ffmpeg ended with exitCode ${exitCode}: ${errorText}`)
  }

  async function writeFragments (endSeconds) {
    for (const file of encoder.files) {
      while ((file.fragmentCount + 1) * getFragmentSeconds(file.fps) <= endSeconds && !encoder.child.killed) {
        const bytes = await file.readFragment()
        if (!bytes) {
          await assertEncoderSucceeded()
          break
        }
        file.writeBytes(bytes, file.fragmentCount++)
      }
    }
  }

  function encodeFrame () {
    const [startSample, endSample] = [frameCount, ++frameCount].map((index) =>
      Math.round(index * SAMPLE_RATE_HZ / format.fps))
    const capturedAtUs = encoder.firstFrameUs + startSample * 1e6 / SAMPLE_RATE_HZ
    const samples = phone.captureAudio({
      capturedAtUs, sampleRateHz: SAMPLE_RATE_HZ, sampleCount: endSample - startSample
    })
    if (isProxyActive) levelMeter.addSamples(Float32Array.from(samples, (sample) => sample / 32768))
    encoder.child.stdio[0].write(label)
    encoder.child.stdio[3].write(Buffer.from(samples.buffer))
  }

  async function finishFiles () {
    for (const pipeIndex of [0, 3]) encoder.child.stdio[pipeIndex].end()
    levelMeter.finishBlock()
    await writeFragments(Infinity)
    if (device.platform !== 'ios') return
    // AVAssetWriter turns a finished file into an ordinary movie.
    const filePath = device.resolveMediaPath(path)
    await runTool('ffmpeg', ['-i', filePath, '-c', 'copy', '-f', container, `${filePath}.indexed`])
    renameSync(`${filePath}.indexed`, filePath)
  }

  const abort = () => { encoder?.child.kill('SIGKILL') }
  const waitForWrite = (promise) => time.pauseDuringIo(promise.catch((error) => {
    abort()
    throw error
  }))

  return {
    abort,
    stopProxy () { isProxyActive = false },
    async finish () { if (encoder && !encoder.child.killed) await waitForWrite(finishFiles()) },

    /** A dropped frame is stored as a copy of the frame before it, which is what a player shows for it. */
    async appendFrame (capturedAtUs) {
      if (!encoder) {
        writeOriginal(Buffer.alloc(0))
        writeProxy(Buffer.alloc(0))
        encoder = startEncoder(capturedAtUs)
      }
      const droppedFrameCount = Math.round((capturedAtUs - encoder.firstFrameUs) * format.fps / 1e6) - frameCount
      for (let index = 0; index < droppedFrameCount; index++) encodeFrame()
      const capturedAtTrueUs = device.clock.convertLocalToTrueUs(capturedAtUs)
      label = drawFrameLabel({ cameraNumber: device.number, capturedAtTrueUs, fps: format.fps })
      encodeFrame()
      await waitForWrite(writeFragments(frameCount / format.fps - FRAGMENT_LATENCY_SECONDS))
    }
  }
}
