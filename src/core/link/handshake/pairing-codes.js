// The host code, the commitment and the confirmation code.

import { concatBytes, encodeUtf8 } from '#core/foundation/common/bytes.js'

const CODE_DIGIT_COUNT = 6
const CODE_SOURCE_BYTES = 6

// 48 bits modulo 10^6: the bias is under 4 in 10^9.
function formatCode (bytes) {
  const value = bytes.subarray(0, CODE_SOURCE_BYTES).reduce((sum, byte) => sum * 256 + byte, 0)
  return String(value % 10 ** CODE_DIGIT_COUNT).padStart(CODE_DIGIT_COUNT, '0')
}

/** The host code is public. It distinguishes hosts in a list, and authenticates nothing. */
export const createHostCode = (crypto) => formatCode(crypto.getRandomBytes(CODE_SOURCE_BYTES))

export const computeCommitment = (crypto, hostNonce) =>
  crypto.computeSha256(concatBytes(encodeUtf8('link/1 commit'), hostNonce))

export function computeConfirmationCode (crypto, { handshakeHash, hostNonce, joinerNonce }) {
  const data = concatBytes(encodeUtf8('link/1 sas'), hostNonce, joinerNonce)
  return formatCode(crypto.computeHmac({ key: handshakeHash, data }))
}
