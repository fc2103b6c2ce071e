import { AlertBox } from '#views/components/common/alert-box.jsx'

import { getCompanionText } from './companion-texts.js'

export function CompanionAlert ({ problem, onDismiss, children }) {
  const { title, message, tone } = getCompanionText(problem)
  return <AlertBox title={title} message={message} tone={tone} onDismiss={onDismiss}>{children}</AlertBox>
}
