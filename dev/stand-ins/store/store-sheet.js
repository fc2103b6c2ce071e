// The dev store's payment sheet.

import { showSystemSheet } from '#dev/stand-ins/system-sheet.js'

/** Resolves to a key of `answerLabels`. */
export const showStoreSheet = ({ displayPrice }) => showSystemSheet({
  name: 'Dev store',
  title: `Tallycut Pro, ${displayPrice}`,
  message: 'Nothing is charged. The phone’s “Pro purchased” control approves or refunds the purchase.',
  answerLabels: { buy: 'Buy', pending: 'Ask for approval', refuse: 'Decline the payment', cancel: 'Cancel' }
})
