// The sheets that act on one or more recordings, from the Library or the Player.

import { useSelector } from 'react-redux'
import { formatCount } from '#src/common/format.js'
import { ConfirmSheet } from '#src/components/common/confirm-sheet.jsx'
import { MenuSheet } from '#src/components/common/menu-sheet.jsx'
import { TextSheet } from '#src/components/common/text-sheet.jsx'
import { useToast } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'
import { useShowSheet } from '#src/hooks/use-sheet.js'
import { selectCategories } from '#src/store/selectors.js'

const describeRecordings = items => items.length === 1 ? `“${items[0].name}”` : formatCount(items.length, 'recording')

export function RenameSheet ({ recording }) {
  const { recordings } = useServices()
  return <TextSheet title='Rename' initialText={recording.name} onSave={text => recordings.renameRecording(recording.id, text)} />
}

export function MoveSheet ({ items, onMoved }) {
  const services = useServices()
  const showSheet = useShowSheet()
  const showToast = useToast()
  const categories = useSelector(selectCategories)

  function moveToCategory (categoryId) {
    services.recordings.moveRecordings(items.map(item => item.id), categoryId)
    showToast(`Moved to ${services.categories.getCategory(categoryId).name}.`)
    onMoved?.()
  }

  const options = [
    ...categories.map(({ id, name }) => ({ label: name, isChecked: items.every(item => item.categoryId === id), onPress: () => moveToCategory(id) })),
    {
      label: 'New category',
      icon: 'plus',
      onPress: () => showSheet(<TextSheet title='New category' onSave={text => moveToCategory(services.categories.addCategory(text))} />)
    }
  ]
  return <MenuSheet title='Move to category' message={describeRecordings(items)} options={options} />
}

function describeDriveCopies (items) {
  const copyCount = items.filter(item => item.uploadedName !== null).length
  if (items.length === 1) return copyCount === 1 ? 'The copy on Google Drive is kept.' : 'This is the only copy.'
  if (copyCount === 0) return 'These are the only copies.'
  if (copyCount === items.length) return 'The copies on Google Drive are kept.'
  return `Copies on Google Drive are kept, but ${items.length - copyCount} of these ${items.length - copyCount === 1 ? 'has' : 'have'} no other copy.`
}

export function DeleteSheet ({ items }) {
  const { readiness, recordings } = useServices()
  const showToast = useToast()
  const isSingle = items.length === 1

  async function deleteItems () {
    await recordings.deleteRecordings(items.map(item => item.id))
    showToast(`Deleted ${describeRecordings(items)}.`)
    await readiness.refresh()
  }

  return (
    <ConfirmSheet
      title={isSingle ? 'Delete recording?' : 'Delete recordings?'}
      message={`${describeRecordings(items)} and ${isSingle ? 'its' : 'their'} markers will be removed from this phone. ${describeDriveCopies(items)}`}
      confirmLabel={isSingle ? 'Delete recording' : 'Delete recordings'}
      isDestructive
      onConfirm={deleteItems}
    />
  )
}
