/**
 * The `audioOutputs` service: where the `audio` service's audio plays, and the outputs that can play beside it.
 *
 * @typedef {object} AudioOutputs
 * @property {() => Promise<OutputState>} getOutputs
 * @property {(listener: (outputs: OutputState) => void) => () => void} onOutputsChange May repeat a state.
 * @property {(isEnabled: boolean) => Promise<void>} setSecondOutputsEnabled iOS lists second outputs only while this
 *   is on and the microphone is not running. It never changes the audio session of a running microphone.
 * @property {(outputId: string) => Promise<SampleOutput>} openSecondOutput Rejects with `audio/unavailable`. An output
 *   that is unplugged falls silent; its audio never moves to another one.
 *
 * @typedef {object} OutputState
 * @property {boolean} hasHeadphones The `audio` service plays on a wired, USB or Bluetooth device.
 * @property {{ id: string, name: string }[]} secondOutputs Never the built-in speaker.
 *
 * @typedef {object} SampleOutput A mono timeline at the camera service's MICROPHONE_SAMPLE_RATE_HZ, on the output's
 *   clock.
 * @property {() => number} getPositionSample The first sample that has not been rendered yet.
 * @property {(block: { samples: Float32Array, startSample: number }) => void} playBlock Adds `samples`, from
 *   −PCM_FULL_SCALE to PCM_FULL_SCALE, to whatever is scheduled at that position.
 * @property {(levels: { gain: number, pan: number }) => void} setLevels A second output ignores `pan` (−1 to 1).
 * @property {() => void} close Silences it at once.
 */

export const PCM_FULL_SCALE = 32768
