// Connects mediabunny to the `mediaStore` service.

import { CustomSource, Input, MP4, Mp4OutputFormat, QTFF, Quality, StreamTarget } from 'mediabunny'

import { AppError } from '#core/foundation/common/app-error.js'

const WRITE_BUFFER_BYTES = 128 * 1024

/** How recordings and proxies are encoded. The bitrate suits the stand-in camera's 360p. */
export const VIDEO_ENCODING = { codec: 'avc', quality: new Quality({ bitrate: 1e6 }), keyFrameInterval: 1 }

export const convertToTranscoderError = (error) =>
  error instanceof AppError ? error : new AppError('transcoder/failed', error.message, { cause: error })

/** The caller disposes the returned Input. */
export function openMediaInput ({ mediaStore, path }) {
  const source = new CustomSource({
    async getSize () {
      const sizeBytes = await mediaStore.getSizeBytes(path)
      if (sizeBytes === null) throw new AppError('storage/not-found', `path ${path} does not exist`)
      return sizeBytes
    },
    read: (start, end) => mediaStore.readRange(path, start, end - start),
    prefetchProfile: 'fileSystem'
  })
  return new Input({ source, formats: [MP4, QTFF] })
}

/** A target for a format that never seeks. It buffers writes, because each append is one database transaction. */
export function createAppendTarget ({ mediaStore, path }) {
  const stream = new WritableStream({ write: ({ data }) => mediaStore.append(path, data) })
  return new StreamTarget(stream, { chunked: true, chunkSize: WRITE_BUFFER_BYTES })
}

/** One fragment for each group of pictures. */
export const createFragmentedFormat = () =>
  new Mp4OutputFormat({ fastStart: 'fragmented', minimumFragmentDuration: VIDEO_ENCODING.keyFrameInterval / 2 })
