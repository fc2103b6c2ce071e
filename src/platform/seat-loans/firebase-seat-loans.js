// The `seatLoans` service on callable functions and Firestore listeners.

import { convertLoanSnapshot, LOAN_COLLECTION } from '#core/device/entitlement/loan-rules.js'
import { AppError } from '#core/foundation/common/app-error.js'

import { openFirebaseConnection } from './firebase-connection.js'

const FUNCTIONS_CODE_PREFIX = 'functions/'

// The SDK gives a network failure, a captive portal's page and a server's failure the same code, `internal`. Only the
// end of its message has the HTTP status (`_errorForResponse` in @firebase/functions). A captive portal may send 511.
const hasServerAnswered = ({ message }) => /\[(?!511)[45]\d\d\]$/.test(message)

function convertCallError (error, functionName) {
  if (!error.code?.startsWith(FUNCTIONS_CODE_PREFIX)) return error
  const errorCode = error.code.slice(FUNCTIONS_CODE_PREFIX.length)
  const message = `${functionName}: ${error.message}`
  if (!hasServerAnswered(error)) return new AppError('seat-loan/unreachable', message, { cause: error })
  const params = { errorCode, reason: error.details?.reason ?? null }
  return new AppError('seat-loan/refused', message, { params, cause: error })
}

/**
 * @param {{ loadSettings: () => Promise<import('./firebase-connection.js').FirebaseSettings> }} options
 * @returns {import('#core/foundation/services/seat-loans.js').SeatLoans}
 */
export function createFirebaseSeatLoans ({ loadSettings }) {
  const openConnection = () => loadSettings().then(openFirebaseConnection)

  async function callFunction (name, request) {
    const connection = await openConnection()
    try {
      return await connection.callFunction(name, request)
    } catch (error) {
      throw convertCallError(error, name)
    } finally {
      await connection.close()
    }
  }

  return {
    createSeatLoan: (request) => callFunction('createSeatLoan', request),
    redeemSeatLoan: (request) => callFunction('redeemSeatLoan', request),
    cancelSeatLoan: (request) => callFunction('cancelSeatLoan', request),

    subscribeLoans ({ codes, onLoan, onError }) {
      let isSubscribed = true
      const observer = {
        next: (snapshot) => { if (isSubscribed && snapshot.exists()) onLoan(convertLoanSnapshot(snapshot)) },
        // Closing the connection ends each listener with an error.
        error: (error) => { if (isSubscribed) onError(error) }
      }
      const connectionPromise = openConnection().then((connection) => {
        for (const code of codes) connection.subscribeToDocument(`${LOAN_COLLECTION}/${code}`, observer)
        return connection
      }).catch(observer.error)

      return () => {
        isSubscribed = false
        connectionPromise.then((connection) => connection?.close()).catch(onError)
      }
    }
  }
}
