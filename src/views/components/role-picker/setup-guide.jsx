import { AppText } from '#views/components/common/app-text.jsx'

const PRO_TEXT = 'Choose Lead Camera on the one you hold, and Camera on the others.'
const FREE_TEXT = 'Choose Deck (or Lead Camera, with Pro) on the one you hold, and Camera on the one that films.'

/** What to choose on each phone, for a user who has no shoot to resume. */
export function SetupGuide ({ canLead }) {
  return <AppText color='textSecondary'>Every phone needs this app. {canLead ? PRO_TEXT : FREE_TEXT}</AppText>
}
