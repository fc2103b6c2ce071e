// Reads a directory that the user named. Nothing in it is changed.

import { createHash } from 'node:crypto'
import { createReadStream, createWriteStream } from 'node:fs'
import { readdir, realpath, stat } from 'node:fs/promises'
import { homedir } from 'node:os'
import { basename, isAbsolute, join, relative } from 'node:path'
import { pipeline } from 'node:stream/promises'

import { AppError } from '#core/foundation/common/app-error.js'

const MAX_PATH_COUNT = 50_000
const BLOCK_BYTES = 1024 * 1024

/** Resolves to the real path of the directory or file that `text` names. Windows copies a path with quotes. */
export async function resolveTypedPath (text) {
  const path = text.trim().replace(/^"(.*)"$/, '$1').replace(/^~(?=$|[\\/])/, homedir)
  const resolvedPath = isAbsolute(path) && await realpath(path).catch(() => null)
  if (resolvedPath) return resolvedPath
  throw new AppError('import/invalid-directory', `path ${JSON.stringify(text)} is relative or does not exist`)
}

/**
 * Resolves to `{ path, name, sizeBytes }` for each file under `rootPath`, with `name` relative to it. `sizeBytes` is
 * null for whatever is not a readable regular file. A link to a directory is not followed.
 */
export async function listDirectoryFiles ({ rootPath, signal }) {
  const files = []
  const pendingPaths = [{ path: rootPath, isLink: false }]
  for (const { path, isLink } of pendingPaths) {
    signal.throwIfAborted()
    const stats = await stat(path).catch(() => null)
    const children = stats?.isDirectory() && !isLink && await readdir(path, { withFileTypes: true }).catch(() => null)
    const name = relative(rootPath, path) || basename(path)
    if (!children) files.push({ path, name, sizeBytes: stats?.isFile() ? stats.size : null })
    for (const child of children || []) {
      pendingPaths.push({ path: join(path, child.name), isLink: child.isSymbolicLink() })
    }
    if (pendingPaths.length > MAX_PATH_COUNT) {
      const params = { maxCount: MAX_PATH_COUNT }
      throw new AppError('import/too-many-files', `rootPath ${rootPath} has over ${MAX_PATH_COUNT} entries`, { params })
    }
  }
  return files
}

/** Resolves to the SHA-256 of the bytes that it copied. A failed read rejects with `import/unreadable-source`. */
export async function copyFileWithHash ({ sourcePath, targetPath, signal, onProgress }) {
  const hash = createHash('sha256')

  async function * readBlocks () {
    try {
      for await (const block of createReadStream(sourcePath, { highWaterMark: BLOCK_BYTES })) {
        hash.update(block)
        onProgress(block.length)
        yield block
      }
    } catch (cause) {
      throw new AppError('import/unreadable-source', `sourcePath ${sourcePath}: ${cause.message}`, { cause })
    }
  }

  await pipeline(readBlocks, createWriteStream(targetPath, { flush: true }), { signal })
  return hash.digest('hex')
}
