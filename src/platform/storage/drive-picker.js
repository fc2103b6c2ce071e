// Asks the user for a directory on an external drive.

import { AppError } from '#core/foundation/common/app-error.js'

/** Resolves to a lasting reference (a bookmark on iOS, a tree URI on Android), or null if the user cancels. */
export async function pickDrive ({ picker, platform }) {
  try {
    const { uri, bookmark, bookmarkStatus, bookmarkError } = await picker.pickDirectory({ requestLongTermAccess: true })
    if (bookmarkStatus !== 'success') throw new Error(bookmarkError)
    return platform === 'ios' ? bookmark : uri
  } catch (error) {
    if (error.code === picker.errorCodes.OPERATION_CANCELED) return null
    const message = `pickDirectory gave no lasting access: ${error.message}`
    throw new AppError('storage/drive-missing', message, { cause: error })
  }
}
