// Applies the result of an MP4 indexer's `buildIndex` to a file. The fragments stay visible until the new index is on
// disk, so a failure or a kill at any step leaves a file that plays.

export async function writeIndex ({ transcoderModule, mediaStore, crypto }, path, index) {
  try {
    await mediaStore.append(path, index.moovBytes)
    await mediaStore.flush(path)
  } catch (error) {
    await mediaStore.truncate(path, index.sizeBytes)
    throw error
  }
  await transcoderModule.overwriteBytes(path, index.headerOffset, crypto.encodeBase64(index.headerBytes))
  await mediaStore.flush(path)
}
