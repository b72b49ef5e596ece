import { useMemo } from 'react'
import { useUpload } from '#src/components/upload/use-upload.jsx'
import { useShowSheet } from '#src/hooks/use-sheet.js'
import { DeleteSheet, MoveSheet, RenameSheet } from './recording-sheets.jsx'

/** The actions of a row's swipe and of a selection. `run(items, onDone)` takes recording rows. */
export function useRecordingActions () {
  const showSheet = useShowSheet()
  const upload = useUpload()

  return useMemo(() => [
    { name: 'rename', label: 'Rename', icon: 'pencil-outline', isSingle: true, run: ([item]) => showSheet(<RenameSheet recording={item} />) },
    { name: 'move', label: 'Move to category', shortLabel: 'Move', icon: 'tag-outline', run: (items, onDone) => showSheet(<MoveSheet items={items} onMoved={onDone} />) },
    { name: 'upload', label: 'Upload', icon: 'cloud-upload-outline', run: (items, onDone) => upload(items.map(item => item.id), onDone) },
    { name: 'delete', label: 'Delete', icon: 'trash-can-outline', isDestructive: true, run: items => showSheet(<DeleteSheet items={items} />) }
  ], [showSheet, upload])
}
