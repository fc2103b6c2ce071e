// The colour scheme in scope. Set-up screens follow the system; anything live sets `dark`.

import { createContext, use } from 'react'
import { StyleSheet, useColorScheme } from 'react-native'

import { COLORS_BY_SCHEME } from './tokens.js'

/** Each root provides `useSystemScheme()`, so that no other view subscribes to the system. */
export const SchemeContext = createContext('light')

export const useSystemScheme = () => useColorScheme() === 'dark' ? 'dark' : 'light'

export const useScheme = () => use(SchemeContext)

export const useColors = () => COLORS_BY_SCHEME[useScheme()]

/** Returns a hook for the style sheet that `buildStyles(colors)` gives in the current scheme. */
export function createStylesHook (buildStyles) {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.dark))
  }

  return function useStyles () {
    return stylesByScheme[useScheme()]
  }
}
