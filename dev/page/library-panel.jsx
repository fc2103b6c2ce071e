import { Download } from 'lucide-react'
import { useSelector } from 'react-redux'

import { formatBytes } from '#views/texts/format.js'

import { selectLibraryItems } from './phone-selectors.js'
import { SidePanel } from './side-panel.jsx'

export function LibraryPanel () {
  const items = useSelector(selectLibraryItems)

  return (
    <SidePanel title='Photo library' className='library-panel'>
      {items.length === 0 && <p>Nothing here yet. Exports, solo takes and photos from every phone appear here.</p>}
      {items.map(({ url, type, fileName, deviceName, sizeBytes }) => (
        <figure key={url}>
          {type === 'video' ? <video src={url} controls preload='metadata' /> : <img src={url} alt={fileName} />}
          <figcaption>
            <p><b>{fileName}</b><br />{deviceName} · {formatBytes(sizeBytes)}</p>
            <a className='button' href={url} download={fileName}><Download />Download</a>
          </figcaption>
        </figure>
      ))}
    </SidePanel>
  )
}
