// Paths are the media store's. A file is described as `{ name, location, uri, sizeBytes, isDirectory }`, where
// `location` is the form that react-native-fs takes.

export const FILES_MODULE = {
  name: 'TallycutFiles',
  platforms: ['ios', 'android'],
  methods: {
    findFile: ['path'],
    ensureFile: ['path'],
    listDirectory: ['path'],
    removeFile: ['path'],
    moveFile: ['sourcePath', 'destinationPath'],
    flushFile: ['path'],
    truncateFile: ['path', 'sizeBytes'],
    getFreeBytes: ['volume'],
    setDrive: ['reference']
  }
}
