// Proxies and other files that can be made again.

/** Never rejects: a file that stays behind only takes space. */
export const removeWorkingFile = ({ logger, mediaStore }, path) =>
  mediaStore.remove(path).catch((error) => logger.warn(`path ${path} was not removed`, error))
