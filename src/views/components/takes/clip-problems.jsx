import { View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { getCodeText } from '#views/texts/code-texts.js'

/** Says which recordings a take lacks for good, and why. */
export function ClipProblems ({ problems }) {
  return problems.map((problem) => getCodeText(problem)).map(({ title, message }) => (
    <View key={title}>
      <AppText color='warning'>{title}</AppText>
      <AppText variant='caption' color='textSecondary'>{message}</AppText>
    </View>
  ))
}
