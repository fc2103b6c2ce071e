import { useIsFocused } from '@react-navigation/native'
import { KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { NoticeBar } from '#views/components/notices/notice-bar.jsx'
import { RollingBar } from '#views/components/role-screen/rolling-bar.jsx'
import { SchemeContext, useScheme } from '#views/styles/theme.js'
import { COLORS_BY_SCHEME, PAGE_COLUMN_STYLE, SPACING } from '#views/styles/tokens.js'

import { ScreenHeader } from './screen-header.jsx'

/**
 * The root of every page. `title` adds a header with Back, and a page without one may give its own `header`. `edges`
 * are the safe-area insets to apply. The content is a scrolling column unless `isScrollable` is false, and `footer`
 * stays below it. Unless `hasStatusLine`, the page makes room for a rolling take's bar and, unless
 * `hasOwnNoticeBar`, for notices.
 */
export function Screen ({
  title, titleDetail, headerAction, header, scheme, edges, isScrollable = true, hasStatusLine, hasOwnNoticeBar, footer,
  children
}) {
  const inheritedScheme = useScheme()
  const isFocused = useIsFocused()
  const hasBars = isFocused && !hasStatusLine
  const shownScheme = scheme ?? inheritedScheme

  return (
    <SchemeContext value={shownScheme}>
      <SafeAreaView edges={edges} style={[styles.fill, { backgroundColor: COLORS_BY_SCHEME[shownScheme].surface }]}>
        {isFocused && <StatusBar barStyle={shownScheme === 'dark' ? 'light-content' : 'dark-content'} />}
        <KeyboardAvoidingView behavior='padding' enabled={isScrollable} style={styles.fill}>
          {title === undefined ? header : <ScreenHeader title={title} detail={titleDetail} action={headerAction} />}
          {hasBars && <RollingBar />}
          {isScrollable ? <ScrollingColumn>{children}</ScrollingColumn> : children}
          {hasBars && !hasOwnNoticeBar && <NoticeBar />}
          {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
        </KeyboardAvoidingView>
      </SafeAreaView>
    </SchemeContext>
  )
}

function ScrollingColumn ({ children }) {
  return <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.column}>{children}</ScrollView>
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...PAGE_COLUMN_STYLE, gap: SPACING.md },
  footer: { flexGrow: 0, gap: SPACING.sm }
})
