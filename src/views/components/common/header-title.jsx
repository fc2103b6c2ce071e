import { AppText } from './app-text.jsx'

/** The title in the fixed-height header of a page or panel. Like a platform's own, it grows less than body text. */
export function HeaderTitle (textProps) {
  return <AppText role='heading' variant='heading' numberOfLines={1} maxFontSizeMultiplier={1.3} {...textProps} />
}
