// The look as values (LOOK.md). Components read role tokens from `useColors`, never a literal colour.

const SHARED_COLORS = {
  tally: '#ff4a30',
  onTally: '#140c09',
  slotColors: ['#56b4e9', '#f0e442', '#2bc095', '#d993bb'],
  onSlot: '#140c09',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  letterbox: '#000000'
}

export const COLORS_BY_SCHEME = {
  light: {
    ...SHARED_COLORS,
    surface: '#f7f6f2',
    surfaceRaised: '#ffffff',
    surfacePressed: '#e9e5dc',
    surfaceOverlay: 'rgba(247, 246, 242, 0.88)',
    text: '#211f1b',
    textSecondary: '#67625b',
    border: '#d5cfc4',
    warning: '#8a5f00',
    error: '#b3261e'
  },
  dark: {
    ...SHARED_COLORS,
    surface: '#0d0b0a',
    surfaceRaised: '#1c1917',
    surfacePressed: '#332e2a',
    surfaceOverlay: 'rgba(13, 11, 10, 0.88)',
    text: '#f3efe8',
    textSecondary: '#a8a197',
    border: '#3b3632',
    warning: '#f2b63c',
    error: '#ff8a7a'
  }
}

export const FONT_FAMILIES = { regular: 'CommitMono-400Regular', bold: 'CommitMono-700Regular' }

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 52, lineHeight: 60 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 32 },
  timecode: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 24 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 24 },
  button: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 18 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16, textTransform: 'uppercase' }
}

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 }
export const BORDER_WIDTH = 1
export const MIN_TARGET_SIZE = 48
export const DOUBLE_TAP_MS = 500
/** The largest font scale of a title or an alert that does not scroll with the content. */
export const MAX_PINNED_FONT_SCALE = 1.3
export const MAX_CONTENT_WIDTH = 640
export const PANEL_WIDTH = 336
export const LIST_THUMBNAIL_SIZE = { width: 88, height: 50 }
export const PRESSED_OPACITY = 0.65
export const DISABLED_OPACITY = 0.45

/** The centred column of a page's content. */
export const PAGE_COLUMN_STYLE = {
  flexGrow: 1,
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  padding: SPACING.md,
  paddingTop: SPACING.sm
}
/** The space of a panel beside the picture or the Deck's buttons. */
export const SIDE_PANEL_STYLE = { width: '54%', minWidth: 272, maxWidth: PANEL_WIDTH }
/** The space above the status line for the segments, the transfers or a level meter. */
export const STRIP_STYLE = { height: 16, justifyContent: 'center', marginBottom: 2 }

export const getCardStyle = (colors) =>
  ({ borderWidth: BORDER_WIDTH, borderColor: colors.border, backgroundColor: colors.surfaceRaised })
