/**
 * The `speech` service: the microphone's sound, and a recogniser that runs on the device. No sound leaves the device.
 *
 * Errors: `voice/permission-denied` (the microphone or speech recognition), `voice/model-missing` (no offline model for
 * `locale`) and `voice/unsupported`. Any other error is temporary. `locale` is a BCP 47 tag.
 *
 * @typedef {object} Speech
 * @property {() => Promise<{ isSupported: boolean }>} getCapabilities `isSupported` is false where no on-device
 *   recogniser accepts the app's own audio, which includes Android before API 33.
 * @property {(options: { locale: string, canPrompt: boolean }) => Promise<void>} prepareRecognizer Checks the
 *   permissions and the model. With `canPrompt`, the system may ask for the permissions and offer the model's download.
 * @property {(listener: (chunk: { pcmBytes: Uint8Array, capturedAtUs: number }) => void) => Promise<() =>
 *   Promise<void>>} startListening Delivers chunks as the camera's `subscribeAudioSamples` does, whether the camera is
 *   closed, open or recording. Resolves to the function that stops them.
 * @property {(request: { pcmBytes: Uint8Array, locale: string, hints: string[] }) => Promise<string>} transcribeAudio
 *   The words in a few seconds of such sound, or an empty string. `hints` are words to prefer. A new request cancels
 *   an unfinished one.
 */

export {}
