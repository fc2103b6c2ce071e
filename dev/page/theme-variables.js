// Gives the page's style sheets the app's colour tokens, as `--surface`, `--textSecondary` and so on.

import { COLORS_BY_SCHEME } from '#views/styles/tokens.js'

export function applyThemeVariables () {
  const { light, dark } = COLORS_BY_SCHEME
  for (const name of Object.keys(light).filter((key) => typeof light[key] === 'string')) {
    document.documentElement.style.setProperty(`--${name}`, `light-dark(${light[name]}, ${dark[name]})`)
  }
}
