// The `seatLoans` service: the app's real adapter, pointed at the emulators.

import { AppError } from '#core/foundation/common/app-error.js'
import { FIREBASE_SETTINGS_PATH } from '#dev/firebase/settings-path.js'
import { createFirebaseSeatLoans } from '#platform/seat-loans/firebase-seat-loans.js'

export const createSeatLoans = ({ controls }) => createFirebaseSeatLoans({
  async loadSettings () {
    if (controls.getValue('isOffline')) throw new AppError('seat-loan/unreachable', 'control isOffline is true')
    const response = await fetch(FIREBASE_SETTINGS_PATH).catch((cause) => {
      throw new AppError('seat-loan/unreachable', `${FIREBASE_SETTINGS_PATH}: ${cause.message}`, { cause })
    })
    return response.json()
  }
})
