// The JSI objects under react-native-audio-api's Web Audio classes. They render no audio: `phone.playedBuffers` lists
// `{ startSeconds, channels }` for each of the latest buffers that were started on a path to the destination.

const MAX_PLAYED_BUFFER_COUNT = 500

export function createAudioBuffer (host, numberOfChannels, length, sampleRate) {
  const channels = Array.from({ length: numberOfChannels }, () => new Float32Array(length))
  return host.createHostObject('AudioBuffer', {
    channels,
    numberOfChannels,
    length,
    sampleRate,
    duration: length / sampleRate,
    copyToChannel (samples, channelIndex, startIndex) { channels[channelIndex].set(samples, startIndex) }
  })
}

export function createNodeFactories ({ host, phone }) {
  const targetsByNode = new WeakMap()

  const createParameter = (value) => host.createHostObject('AudioParam', {
    value,
    defaultValue: value,
    minValue: -3.4e38,
    maxValue: 3.4e38,
    checkCurveExclusion: () => ({ status: 'success' }),
    setValueAtTime (newValue) { this.value = newValue },
    linearRampToValueAtTime (newValue) { this.value = newValue }
  })

  function createNode (name, members) {
    const targets = new Set()
    const node = host.createHostObject(name, {
      numberOfInputs: 1,
      numberOfOutputs: 1,
      channelCount: 2,
      channelCountMode: 'max',
      channelInterpretation: 'speakers',
      connect (target) { targets.add(target) },
      disconnect (target) { target ? targets.delete(target) : targets.clear() },
      ...members
    })
    targetsByNode.set(node, targets)
    return node
  }

  const destination = createNode('AudioDestinationNode', { numberOfOutputs: 0 })
  const reachesDestination = (node) => node === destination || [...targetsByNode.get(node)].some(reachesDestination)

  return {
    destination,
    createGain: () => createNode('GainNode', { gain: createParameter(1) }),
    createStereoPanner: () => createNode('StereoPannerNode', { pan: createParameter(0) }),
    createWaveShaper: () => createNode('WaveShaperNode', { oversample: 'none', setCurve () {} }),
    createBufferSource: () => createNode('AudioBufferSourceNode', {
      numberOfInputs: 0,
      detune: createParameter(0),
      playbackRate: createParameter(1),
      setBuffer (buffer) { this.channels = buffer?.channels },
      start (startSeconds) {
        if (reachesDestination(this)) phone.playedBuffers.push({ startSeconds, channels: this.channels })
        if (phone.playedBuffers.length > MAX_PLAYED_BUFFER_COUNT) phone.playedBuffers.shift()
      }
    })
  }
}
