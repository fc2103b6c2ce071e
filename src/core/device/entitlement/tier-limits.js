// What each tier allows. In a shoot the host's tier counts, as it was when the take started.

import { SLOTS } from '#core/foundation/common/slots.js'

const FREE_LIMITS = Object.freeze({ maxCameraCount: 1, maxTakeDurationMs: 180_000, canLead: false })
const PRO_LIMITS = Object.freeze({ maxCameraCount: SLOTS.length, maxTakeDurationMs: null, canLead: true })

export const getTierLimits = (tier) => tier === 'pro' || tier === 'lent' ? PRO_LIMITS : FREE_LIMITS
