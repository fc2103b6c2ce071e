// The `shareSheet` and `documentPicker` services on react-native-share and @react-native-documents/picker.
// Both take a file's name from its URI, and Android shares only from the cache, so a file is first copied there.

import { AppError } from '#core/foundation/common/app-error.js'
import { assertValidPath } from '#core/foundation/services/media-store.js'
import { getStagingDirectory } from '#platform/storage/temporary-files.js'

const MIME_TYPES = {
  mp4: 'video/mp4', m4a: 'audio/mp4', mov: 'video/quicktime', jpg: 'image/jpeg', heic: 'image/heic', txt: 'text/plain'
}

const getMimeType = (fileName) => MIME_TYPES[fileName.split('.').at(-1)] ?? 'application/octet-stream'
// react-native-fs takes a content URI or a plain path, and does not decode percent escapes.
const convertUriToLocation = (uri) => uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri

export function createFileDialogs ({ share, picker, fileSystem, mediaStore, crypto, platform }) {
  const stagingDirectory = getStagingDirectory(fileSystem)

  async function clearStagingDirectory () {
    if (await fileSystem.exists(stagingDirectory)) await fileSystem.unlink(stagingDirectory)
  }

  async function stageFile (uri, fileName) {
    assertValidPath(fileName.replaceAll(' ', '-'))
    await clearStagingDirectory()
    await fileSystem.mkdir(stagingDirectory)
    await fileSystem.copyFile(convertUriToLocation(uri), `${stagingDirectory}/${fileName}`)
    return encodeURI(`file://${stagingDirectory}/${fileName}`)
  }

  // Resolves to null if the user cancels.
  async function runDialog (errorCode, showDialog) {
    try {
      return await showDialog()
    } catch (cause) {
      if (cause.code === picker.errorCodes.OPERATION_CANCELED) return null
      throw new AppError(errorCode, `file dialog failed: ${cause.message}`, { cause })
    }
  }

  async function sendFile (path, errorCode, sendUri) {
    const { uri, release } = await mediaStore.openUri(path)
    try {
      return await runDialog(errorCode, () => sendUri(uri))
    } catch (error) {
      await clearStagingDirectory()
      throw error
    } finally {
      release()
      // An Android app reads a shared file after the sheet closes, so that copy stays.
      if (platform === 'ios') await clearStagingDirectory()
    }
  }

  const shareFile = ({ path, fileName }) => sendFile(path, 'share/failed', async (uri) => {
    await share.open({ url: await stageFile(uri, fileName), type: getMimeType(fileName), failOnCancel: false })
  })

  async function shareText (message) {
    await runDialog('share/failed', () => share.open({ message, failOnCancel: false }))
  }

  async function saveFile ({ path, fileName }) {
    const document = await sendFile(path, 'documents/save-failed', async (uri) => {
      const sourceUris = [platform === 'ios' ? await stageFile(uri, fileName) : uri]
      const [result] = await picker.saveDocuments({ sourceUris, fileName, mimeType: getMimeType(fileName), copy: true })
      if (result.error) throw new Error(result.error)
      return result
    })
    return { isSaved: document !== null }
  }

  const pickFile = () => runDialog('documents/read-failed', async () => {
    const [{ uri, name, size, error }] = await picker.pick()
    if (name === null || size === null) throw new Error(`uri ${uri} has no name or size: ${error}`)
    const readFile = async () => crypto.decodeBase64(await fileSystem.readFile(convertUriToLocation(uri), 'base64'))
    return { name, sizeBytes: size, readBytes: () => runDialog('documents/read-failed', readFile) }
  })

  return {
    shareSheet: { shareFile, shareText, removeSharedCopy: clearStagingDirectory },
    documentPicker: { saveFile, pickFile }
  }
}
