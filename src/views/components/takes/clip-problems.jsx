import { View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { getCodeText } from '#views/texts/code-texts.js'

/** Lists the recordings that are permanently missing from a take, with the reason for each. */
export function ClipProblems ({ problems }) {
  return problems.map((problem) => getCodeText(problem)).map(({ title, message }) => (
    <View key={title}>
      <AppText color='warning'>{title}</AppText>
      <AppText variant='caption' color='textSecondary'>{message}</AppText>
    </View>
  ))
}
