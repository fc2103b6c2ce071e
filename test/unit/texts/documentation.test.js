import assert from 'node:assert/strict'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { test } from 'node:test'

const SOURCE_DIRECTORIES = ['android', 'bench', 'cli', 'desktop', 'dev', 'docs', 'functions', 'ios', 'src', 'test']
const GENERATED_NAME_PATTERN = /^(\..*|build|node_modules|Pods)$/
const SOURCE_PATH_PATTERN = new RegExp(`\`((?:${SOURCE_DIRECTORIES.join('|')})/[\\w./-]*)\``, 'g')

function listFiles (directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const path = join(directory, entry.name)
    if (!entry.isDirectory()) return path
    const isSource = directory === '.' ? SOURCE_DIRECTORIES.includes(path) : !GENERATED_NAME_PATTERN.test(entry.name)
    return isSource ? listFiles(path) : []
  })
}

/** Returns `{ path, target }` for each match of `pattern`, whose first group is the target. */
const findReferences = (paths, pattern) => paths.flatMap((path) =>
  [...readFileSync(path, 'utf8').matchAll(pattern)].map(([, target]) => ({ path, target })))

const listAnchors = (path) => findReferences([path], /^#+ (.+)$/gm)
  .map(({ target }) => target.toLowerCase().replace(/[^\w -]/g, '').replaceAll(' ', '-'))

function assertReferences (references, isResolved) {
  assert.ok(references.length > 0, 'the pattern matched no reference')
  assert.deepEqual(references.filter((reference) => !isResolved(reference)), [])
}

const filePaths = listFiles('.')
const documentPaths = filePaths.filter((path) => /^(docs.*|README|CHANGELOG|LOOK)\.md$/.test(path))
const links = findReferences(documentPaths, /\]\((?!https?:)([^)]+)\)/g).map(({ path, target }) => {
  const [relativePath, anchor] = target.split('#')
  return { path, targetPath: relativePath ? join(dirname(path), relativePath) : path, anchor }
})

test('every link in a document resolves to a file and a heading', () => {
  assertReferences(links, ({ targetPath, anchor }) =>
    existsSync(targetPath) && (!anchor || listAnchors(targetPath).includes(anchor)))
})

test('every page and image in docs/ is linked', () => {
  const paths = listFiles('docs').filter((path) => /\.(md|png)$/.test(path))
  assertReferences(paths, (path) => links.some((link) => link.targetPath === path && link.path !== path))
})

test('every source path in a document exists', () => {
  assertReferences(findReferences(documentPaths, SOURCE_PATH_PATTERN), ({ target }) => existsSync(target))
})

test('every document that the code names exists', () => {
  const codePaths = filePaths.filter((path) => /\.(c?js|jsx|swift|kt|java|m|gradle|sh|xml|xcconfig)$/.test(path))
  assertReferences(findReferences(codePaths, /(?<![\w/])(docs\/[\w/-]+\.md)/g), ({ target }) => existsSync(target))
})
