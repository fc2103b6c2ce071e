// Small video files for the simulator's Picture control, and what a recording of one contains.

import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

const AUDIO_SAMPLES_PER_FRAME = 1600

const runFfmpeg = (...args) => execFileSync('ffmpeg', ['-v', 'error', '-y', ...args], { maxBuffer: 2 ** 30 })

/** `loop.mov` lasts 1 s: white with a tone, then black and silent. */
export function writeVideoFiles (directory) {
  const getPath = (name) => join(directory, name)
  mkdirSync(directory, { recursive: true })
  runFfmpeg(
    '-f', 'lavfi', '-i', "color=white:160x90:d=1:r=24,negate=enable='gte(t,0.5)'",
    '-f', 'lavfi', '-i', "aevalsrc='0.5*sin(2*PI*440*t)*lt(t,0.5)':s=44100:d=1",
    '-ac', '2', '-pix_fmt', 'yuv420p', getPath('loop.mov'))
  runFfmpeg(
    '-i', getPath('loop.mov'),
    '-c:v', 'prores', getPath('prores.mov'),
    '-c:v', 'copy', '-c:a', 'ac3', getPath('ac3.mp4')
  )

  const bytes = readFileSync(getPath('loop.mov'))
  writeFileSync(getPath('damaged.mov'), bytes.fill(1, bytes.indexOf('mdat') + 4, bytes.lastIndexOf('moov') - 4))
  writeFileSync(getPath('notes.mp4'), 'These are notes, not a video.')
}

/** Returns `{ isWhite, hasTone }` for each frame of a 30 fps recording. */
export function readLoopStates (path) {
  const lumaValues = runFfmpeg('-i', path, '-vf', 'crop=2:2,scale=1:1', '-pix_fmt', 'gray', '-f', 'rawvideo', '-')
  const samples = new Int8Array(runFfmpeg('-i', path, '-ac', '1', '-ar', '48000', '-f', 's8', '-'))
  return Array.from(lumaValues, (luma, index) => ({
    isWhite: luma > 128,
    hasTone: Math.max(...samples.subarray(index * AUDIO_SAMPLES_PER_FRAME, (index + 1) * AUDIO_SAMPLES_PER_FRAME)) > 32
  }))
}
