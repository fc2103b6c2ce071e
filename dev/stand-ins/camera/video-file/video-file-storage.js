// Keeps a phone's video file in its database, so that it survives a reload of the page.

import { openPhoneDatabase } from '#dev/stand-ins/storage/phone-database.js'

const FILE_KEY = 'camera/videoFile'

async function accessDatabase (phoneNumber, callback) {
  const database = await openPhoneDatabase(phoneNumber)
  return callback(database).finally(() => database.close())
}

export const saveVideoFile = (phoneNumber, file) =>
  accessDatabase(phoneNumber, (database) => database.put('secrets', file, FILE_KEY))

export const loadVideoFile = (phoneNumber) =>
  accessDatabase(phoneNumber, (database) => database.get('secrets', FILE_KEY))
