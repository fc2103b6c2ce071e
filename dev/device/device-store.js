// The dev store on a real phone. It stands in for the native billing module, and its payment sheet is a system alert.

import { AppError } from '#core/foundation/common/app-error.js'

const DISPLAY_PRICE = '$0.00'
const PURCHASE_KEY = 'purchase'
// It has no signature, so `createSeatLoan` refuses it in every deployment.
const UNSIGNED_PURCHASE = { store: 'app-store', signedTransaction: 'dev-store' }

export function createDeviceStore ({ asyncStorage, Alert }) {
  /** Resolves to the key of the pressed button. Android shows at most three. */
  const showAlert = (message, labelsByAnswer) => new Promise((resolve) => {
    const buttons = Object.entries(labelsByAnswer).map(([answer, text]) => ({ text, onPress: () => resolve(answer) }))
    Alert.alert('Dev store', message, buttons, { onDismiss: () => resolve('cancel') })
  })

  const getSignedPurchase = async () => await asyncStorage.getItem(PURCHASE_KEY) ? UNSIGNED_PURCHASE : null

  return {
    getSignedPurchase,
    getPrice: async () => DISPLAY_PRICE,
    // The purchase changes only in the two calls below, and the adapter reads it after each.
    addEventListener: () => () => {},

    async requestPurchase () {
      const answer = await showAlert('Nothing is charged.', { cancel: 'Cancel', refuse: 'Decline', buy: 'Buy' })
      if (answer === 'refuse') throw new AppError('billing/refused', 'the payment was declined in the dev store')
      if (answer === 'buy') await asyncStorage.setItem(PURCHASE_KEY, 'purchased')
      return answer !== 'cancel'
    },

    async syncPurchases () {
      if (!await getSignedPurchase()) return true
      const answer = await showAlert('This phone has bought Pro.', { refund: 'Refund', restore: 'Restore' })
      if (answer === 'refund') await asyncStorage.removeItem(PURCHASE_KEY)
      return answer !== 'cancel'
    }
  }
}
