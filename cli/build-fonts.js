// Converts Commit Mono from its npm package to the TrueType files that the phone projects and the simulator load.

import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises'

import wawoff2 from 'wawoff2'

// iOS finds a font by its PostScript name and Android by its file name, so the two are the same.
const FONT_WEIGHTS = { 'CommitMono-400Regular': 400, 'CommitMono-700Regular': 700 }

const packageDirectory = new URL('.', import.meta.resolve('@fontsource/commit-mono/package.json'))
const outputDirectory = new URL('../assets/fonts/', import.meta.url)

await mkdir(outputDirectory, { recursive: true })
await copyFile(new URL('LICENSE', packageDirectory), new URL('CommitMono-LICENSE.txt', outputDirectory))

for (const [fontName, weight] of Object.entries(FONT_WEIGHTS)) {
  const woff2Bytes = await readFile(new URL(`files/commit-mono-latin-${weight}-normal.woff2`, packageDirectory))
  await writeFile(new URL(`${fontName}.ttf`, outputDirectory), await wawoff2.decompress(woff2Bytes))
}
