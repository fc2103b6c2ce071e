// Reads a track's decoded samples at times that mostly advance, without restarting its decoder for each.

const MAX_ADVANCE_SECONDS = 2

/** `sink` is a mediabunny sample sink. Calls must not overlap. */
export function createSampleCursor (sink) {
  let iterator = null
  let sample = null
  let nextSample = null
  let positionSeconds = Infinity

  const readSample = async () => (await iterator.next()).value ?? null

  async function close () {
    for (const openSample of [sample, nextSample]) openSample?.close()
    sample = nextSample = null
    await iterator?.return()
  }

  return {
    close,

    /** Resolves to the last sample that starts by `seconds`, or else the first. It is valid until the next call. */
    async getSample (seconds) {
      if (seconds < positionSeconds || seconds > positionSeconds + MAX_ADVANCE_SECONDS) {
        await close()
        iterator = sink.samples(seconds)
        sample = await readSample()
        nextSample = await readSample()
      }
      positionSeconds = seconds
      while (nextSample && nextSample.timestamp <= seconds) {
        sample.close()
        sample = nextSample
        nextSample = await readSample()
      }
      return sample
    }
  }
}
