import { formatDateTime } from '#views/texts/format.js'

export function getTierText ({ tier, expiresAt }) {
  if (tier === 'pro') return { title: 'Pro', description: 'Bought with this store account.' }
  if (tier === 'lent') return { title: `Pro until ${formatDateTime(expiresAt)}`, description: 'A borrowed seat.' }
  return { title: 'Free', description: 'One camera, and takes of up to 3 minutes.' }
}
