// Keeps the phone's photo library in its database, and lists it for the page's panel.

import { throwWriteError } from './phone-database.js'

/** Returns the function that saves one `{ fileName, type, blob }`. */
export async function openLibraryStorage ({ database, phone }) {
  let libraryItems = []

  function publishItem ({ blob, ...fields }) {
    const item = { ...fields, deviceName: phone.name, sizeBytes: blob.size, url: URL.createObjectURL(blob) }
    libraryItems = [...libraryItems, item]
    phone.setIndicators({ libraryItems })
  }

  for (const record of await database.getAll('photoLibrary')) publishItem(record)

  return async function saveItem (item) {
    const record = { ...item, savedAtMs: Date.now() }
    await database.put('photoLibrary', record, crypto.randomUUID()).catch(throwWriteError)
    publishItem(record)
  }
}
