// Measures loudness and true peak with ffmpeg's ebur128 filter, independently of the app's own meter.

import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

/** Resolves to `{ lufs, truePeakDb }` of a file's audio, or of a range of it. */
export async function measureLoudness (filePath, [startSeconds, endSeconds] = [0, 1e6]) {
  const filter = `atrim=${startSeconds}:${endSeconds},ebur128=peak=true:framelog=verbose`
  const { stderr } =
    await promisify(execFile)('ffmpeg', ['-nostdin', '-i', filePath, '-vn', '-af', filter, '-f', 'null', '-'])
  const readValue = (name) =>
    Number(stderr.match(new RegExp(`${name}: +(\\S+) (LUFS|dBFS)\\n`))[1].replace('inf', 'Infinity'))
  return { lufs: readValue('I'), truePeakDb: readValue('Peak') }
}
