// Measures what a phone's AudioContext sends to each ear.

/** An init script. It sets `window.readOutputPeaks()`, the peak of the left and right channel over the last 170 ms. */
export function installAudioTap () {
  window.AudioContext = class extends window.AudioContext {
    constructor (options) {
      super(options)
      const tapNode = new GainNode(this, { channelCount: 2, channelCountMode: 'explicit' })
      const splitterNode = tapNode.connect(this.createChannelSplitter(2))
      const analyserNodes = [0, 1].map((index) =>
        splitterNode.connect(new AnalyserNode(this, { fftSize: 8192 }), index))
      // Keeps the analysers running while nothing else is connected.
      const silenceNode = new ConstantSourceNode(this, { offset: 0 })
      silenceNode.connect(tapNode).connect(this.destination)
      silenceNode.start()
      Object.defineProperty(this, 'destination', { value: tapNode })

      window.readOutputPeaks = () => analyserNodes.map((analyserNode) => {
        const samples = new Float32Array(analyserNode.fftSize)
        analyserNode.getFloatTimeDomainData(samples)
        // A suspended context plays nothing, and its analysers keep their last samples.
        return this.state === 'running' ? Math.max(...samples.map(Math.abs)) : 0
      })
    }
  }
}

/** Waits until each ear has a signal, or silence, as `left` and `right` say. */
export function waitForAudio (phone, { left, right }) {
  return phone.getFrame().waitForFunction(
    (hasSignal) => window.readOutputPeaks?.().every((peak, index) => hasSignal[index] ? peak > 1e-3 : peak < 1e-6),
    [left, right]
  )
}
