import { IconButton } from '#src/components/common/button.jsx'
import { MenuSheet } from '#src/components/common/menu-sheet.jsx'
import { Header } from '#src/components/layout/header.jsx'
import { DeleteSheet, MoveSheet, RenameSheet } from '#src/components/library/recording-sheets.jsx'
import { useUpload } from '#src/components/upload/use-upload.jsx'
import { useAction } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'
import { useShowSheet } from '#src/hooks/use-sheet.js'
import { ShareProgressSheet } from './task-sheets.jsx'

export function PlayerHeader ({ recording, hasMarkers, isFileMissing }) {
  const { recordings, sharing } = useServices()
  const runAction = useAction()
  const showSheet = useShowSheet()
  const upload = useUpload()
  const { id, isFavourite } = recording

  const shareFile = () => showSheet(<ShareProgressSheet task={options => sharing.shareFile(id, options)} />)
  const shareWithChapters = () => showSheet(<ShareProgressSheet task={options => sharing.shareWithChapters(id, options)} />)

  const menuOptions = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => showSheet(<RenameSheet recording={recording} />) },
    { label: 'Move to category', icon: 'tag-outline', onPress: () => showSheet(<MoveSheet items={[recording]} />) },
    hasMarkers && !isFileMissing && { label: 'Share with chapters', detail: 'Other players show your marker labels', icon: 'format-list-numbered', onPress: shareWithChapters },
    hasMarkers && { label: 'Share markers as text', icon: 'text-box-outline', onPress: () => sharing.shareMarkersAsText(id) },
    recording.uploadState === 'uploaded' && !isFileMissing && { label: 'Upload again', detail: 'Replaces a copy that you removed from Drive', icon: 'cloud-upload-outline', onPress: () => upload([id]) },
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: () => showSheet(<DeleteSheet items={[recording]} />) }
  ]

  return (
    <Header>
      <IconButton
        label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
        icon={isFavourite ? 'star' : 'star-outline'}
        onPress={() => runAction(() => recordings.setFavourite(id, !isFavourite))}
      />
      <IconButton label='Share file' icon='share-variant-outline' size={22} disabled={isFileMissing} onPress={shareFile} />
      <IconButton label='More actions' icon='dots-horizontal' onPress={() => showSheet(<MenuSheet title='More actions' message={recording.name} options={menuOptions} />)} />
    </Header>
  )
}
