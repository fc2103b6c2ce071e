// The `photoLibrary`, `shareSheet` and `documentPicker` services in a browser. Sharing and saving both download.

import { AppError } from '#core/foundation/common/app-error.js'

const MIME_TYPES = { video: 'video/mp4', photo: 'image/jpeg' }

export function createPhotoLibrary ({ mediaStore, isDenied, onSave }) {
  return {
    async saveMedia ({ path, type }) {
      if (isDenied()) throw new AppError('photo-library/denied', `path ${path}: permission is denied`)
      const blob = new Blob([await mediaStore.get(path)], { type: MIME_TYPES[type] })
      await onSave({ fileName: path.split('/').at(-1), type, blob })
    }
  }
}

const downloadUri = (uri, fileName) =>
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click()

async function downloadFile (mediaStore, { path, fileName }) {
  const { uri, release } = await mediaStore.openUri(path)
  downloadUri(uri, fileName)
  release()
}

function pickFile () {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' })
    input.addEventListener('cancel', () => resolve(null))
    input.addEventListener('change', () => {
      const [file] = input.files
      resolve(
        { name: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) }
      )
    })
    input.click()
  })
}

export const createShareSheet = ({ mediaStore }) => ({
  shareFile: (options) => downloadFile(mediaStore, options),
  // A download leaves no copy.
  removeSharedCopy: async () => {},
  shareText: async (text) => downloadUri(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, 'shared.txt')
})

export const createDocumentPicker = ({ mediaStore }) => ({
  pickFile,
  saveFile: (options) => downloadFile(mediaStore, options).then(() => ({ isSaved: true }))
})
