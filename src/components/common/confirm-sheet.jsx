import { useAction } from '#src/hooks/use-action.js'
import { useCloseSheet } from '#src/hooks/use-sheet.js'
import { Sheet } from './sheet.jsx'

/** Returns a function that closes the enclosing sheet and then runs an action, with failures as toasts. */
export function useSheetAction () {
  const closeSheet = useCloseSheet()
  const runAction = useAction()
  return action => {
    closeSheet()
    return runAction(action)
  }
}

export function ConfirmSheet ({ confirmLabel, isDestructive = false, onConfirm, ...props }) {
  const runSheetAction = useSheetAction()
  const confirmAction = { label: confirmLabel, variant: isDestructive ? 'destructive' : 'primary', onPress: () => runSheetAction(onConfirm) }
  return <Sheet actions={[confirmAction]} {...props} />
}
