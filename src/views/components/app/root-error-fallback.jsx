import { ScrollView, StyleSheet } from 'react-native'

import { Button } from '#views/components/common/button.jsx'
import { SchemeContext } from '#views/styles/theme.js'
import { COLORS_BY_SCHEME, SPACING } from '#views/styles/tokens.js'

import { RenderErrorMessage } from './render-error-fallback.jsx'

/** It reads no store, controller or safe area, because any of them may be what failed. */
export function RootErrorFallback ({ onRetry, onLeave }) {
  return (
    <SchemeContext value='dark'>
      <ScrollView style={styles.container} contentContainerStyle={styles.content}>
        <RenderErrorMessage>
          <Button label='Try again' variant='primary' onPress={onRetry} />
          <Button label='Stop and leave' variant='danger' ignoresSecondTap onPress={onLeave} />
        </RenderErrorMessage>
      </ScrollView>
    </SchemeContext>
  )
}

const styles = StyleSheet.create({
  container: { backgroundColor: COLORS_BY_SCHEME.dark.surface },
  content: { flexGrow: 1, padding: SPACING.xl }
})
