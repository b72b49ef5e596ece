import { useState } from 'react'
import { View } from 'react-native'
import { formatCount } from '#src/common/format.js'
import { ConfirmSheet } from '#src/components/common/confirm-sheet.jsx'
import { MenuSheet } from '#src/components/common/menu-sheet.jsx'
import { OptionRow } from '#src/components/common/option-row.jsx'
import { TextSheet } from '#src/components/common/text-sheet.jsx'
import { useServices } from '#src/hooks/use-services.js'
import { useShowSheet } from '#src/hooks/use-sheet.js'
import { LAST_CATEGORY_MESSAGE } from '#src/library/categories.js'

function DeleteCategorySheet ({ category, targets }) {
  const { categories } = useServices()
  const [targetId, setTargetId] = useState((targets.find(target => target.isDefaultTarget) ?? targets[0]).id)
  const { recordingCount } = category

  return (
    <ConfirmSheet
      title={`Delete ${category.name}?`}
      message={recordingCount === 0 ? 'It holds no recordings.' : `Its ${formatCount(recordingCount, 'recording')} ${recordingCount === 1 ? 'moves' : 'move'} to:`}
      confirmLabel='Delete category'
      isDestructive
      onConfirm={() => categories.deleteCategory(category.id, targetId)}
    >
      {recordingCount > 0 && (
        <View role='radiogroup'>
          {targets.map(({ id, name }) => <OptionRow key={id} label={name} isChecked={id === targetId} onPress={() => setTargetId(id)} />)}
        </View>
      )}
    </ConfirmSheet>
  )
}

/** `moveActions` holds the Move up and Move down options that apply to this category. */
export function CategoryMenuSheet ({ category, otherCategories, moveActions }) {
  const { categories } = useServices()
  const showSheet = useShowSheet()
  const isLast = otherCategories.length === 0

  const options = [
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => showSheet(<TextSheet title='Rename category' initialText={category.name} onSave={text => categories.renameCategory(category.id, text)} />)
    },
    ...moveActions,
    !category.isDefaultTarget && { label: 'Make default', detail: 'Suggested when you delete a category', icon: 'pin-outline', onPress: () => categories.setDefaultCategory(category.id) },
    !isLast && { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: () => showSheet(<DeleteCategorySheet category={category} targets={otherCategories} />) }
  ]
  return <MenuSheet title={category.name} message={isLast ? LAST_CATEGORY_MESSAGE : null} options={options} />
}
