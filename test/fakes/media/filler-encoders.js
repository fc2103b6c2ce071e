// Encoders for tests that read no media. A file is one filler byte for each frame, and a JPEG holds only its quality.

export function createFillerEncoders ({ mediaStore }) {
  // The errors of the platforms' encoders do not name the cause.
  const appendByte = (path) => mediaStore.append(path, Uint8Array.of(0)).catch(() => {
    throw new Error('The operation could not be completed')
  })

  return {
    writePhoto: appendByte,
    encodeJpeg: async ({ quality }) => Uint8Array.of(0xff, 0xd8, quality),
    createMovieWriter: ({ path, proxy }) => ({
      async appendFrame () {
        await appendByte(path)
        if (proxy) await appendByte(proxy.path)
      },
      stopProxy () { proxy = null },
      async finish () {},
      abort () {}
    })
  }
}
