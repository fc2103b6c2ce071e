export const convertUsToSamples = (durationUs, sampleRateHz) => Math.round(durationUs * sampleRateHz / 1e6)
