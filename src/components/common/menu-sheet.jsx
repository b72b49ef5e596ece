import { View } from 'react-native'
import { useSheetAction } from './confirm-sheet.jsx'
import { OptionRow } from './option-row.jsx'
import { Sheet } from './sheet.jsx'

/** `options` holds OptionRow props; a falsy entry is skipped. Choosing one closes the sheet. */
export function MenuSheet ({ options, children, ...props }) {
  const runSheetAction = useSheetAction()
  return (
    <Sheet {...props}>
      {children}
      <View>
        {options.filter(Boolean).map(({ onPress, ...option }, index) => (
          <OptionRow key={index} {...option} onPress={() => runSheetAction(onPress)} />
        ))}
      </View>
    </Sheet>
  )
}
