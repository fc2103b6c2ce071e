// Selectors of the simulator page's store. They are outside the slice to avoid an import cycle: the slice imports the
// controls, which import these.

import { createSelector } from '#core/foundation/common/selectors.js'

export const selectPhones = (state) => state.phones
export const selectPhone = (state, phoneNumber) => state.phones.find(({ number }) => number === phoneNumber)

/** The photo library items of every phone, newest first. */
export const selectLibraryItems = createSelector(selectPhones, (phones) => phones
  .flatMap(({ indicators }) => indicators.libraryItems ?? [])
  .sort((left, right) => right.savedAtMs - left.savedAtMs))
