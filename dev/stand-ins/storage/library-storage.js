// Keeps the phone's photo library in its database, and lists it for the page's panel.

import { throwWriteError } from './phone-database.js'

/** Returns the function that saves one `{ fileName, type, blob }`. */
export async function openLibraryStorage ({ database, phone }) {
  let libraryItems = []

  function publishItem ({ blob, ...fields }) {
    // The page creates the URL, because one from this frame is revoked at a restart, while the panel may be playing it.
    const url = window.parent.URL.createObjectURL(blob)
    const item = { ...fields, deviceName: phone.name, sizeBytes: blob.size, url }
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
