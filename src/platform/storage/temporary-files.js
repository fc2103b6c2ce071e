// The plaintext media that exists outside the `mediaStore`: a photo that the camera library is writing, and
// the copy that a file dialog reads. A crash leaves them behind, so each launch removes them.

// The name is a UUID on iOS, and has one of these prefixes on Android.
const PHOTO_NAME_PATTERN = /^((VisionCamera|TallycutFrame|nitro_image)_.*|[0-9A-F-]{36}\.(jpe?g|heic|dng))$/

export const getStagingDirectory = (fileSystem) => `${fileSystem.CachesDirectoryPath}/outgoing`

/** Call it before the camera opens. Never rejects. */
export async function removeTemporaryFiles ({ fileSystem, logger }) {
  const logFailure = (error) => logger.warn('a temporary file was not removed', error)
  const removeLocation = async (location) => await fileSystem.exists(location) && fileSystem.unlink(location)
  const files = await fileSystem.readDir(fileSystem.TemporaryDirectoryPath).catch(logFailure) ?? []
  const locations = files.filter(({ name }) => PHOTO_NAME_PATTERN.test(name)).map(({ path }) => path)
  for (const location of [...locations, getStagingDirectory(fileSystem)]) {
    await removeLocation(location).catch(logFailure)
  }
}
