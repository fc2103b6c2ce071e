// The `photoLibrary`, `shareSheet` and `documentPicker` services. Each keeps a copy of the files that it was given.

function createFileDestination (mediaStore) {
  const files = []
  let scriptedError = null

  return {
    async receiveFile (options) {
      if (scriptedError) throw scriptedError
      files.push({ ...options, bytes: await mediaStore.get(options.path) })
    },
    testControls: { files, setError (error) { scriptedError = error } }
  }
}

export function createFakePhotoLibrary ({ mediaStore }) {
  const { receiveFile, testControls } = createFileDestination(mediaStore)
  return { saveMedia: receiveFile, ...testControls }
}

/** Keeps the last shared copy, as file-dialogs.js does on Android. */
export function createFakeShareSheet ({ mediaStore }) {
  const { receiveFile, testControls } = createFileDestination(mediaStore)
  let hasSharedCopy = false

  return {
    shareFile: (options) => receiveFile(options).then(() => { hasSharedCopy = true }),
    async removeSharedCopy () { hasSharedCopy = false },

    ...testControls,
    hasSharedCopy: () => hasSharedCopy
  }
}

export function createFakeDocumentPicker ({ mediaStore }) {
  const { receiveFile, testControls } = createFileDestination(mediaStore)
  let pickedFile = null

  return {
    saveFile: (options) => receiveFile(options).then(() => ({ isSaved: true })),
    pickFile: async () => pickedFile,

    ...testControls,
    setPickedFile ({ name, bytes }) { pickedFile = { name, sizeBytes: bytes.length, readBytes: async () => bytes } }
  }
}
