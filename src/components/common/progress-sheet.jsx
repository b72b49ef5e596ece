import { useEffect, useEffectEvent, useState } from 'react'
import { isAbortError } from '#src/common/abort.js'
import { reportError, useToast } from '#src/hooks/use-action.js'
import { useCloseSheet, useSheetPhase } from '#src/hooks/use-sheet.js'
import { ProgressBar } from './segment-bar.jsx'
import { Sheet } from './sheet.jsx'

/** Runs `task({ onProgress, signal })` while it is shown. Closing the sheet aborts the task. */
export function ProgressSheet ({ title, message, failureMessage, task }) {
  const closeSheet = useCloseSheet()
  const isClosing = useSheetPhase() === 'closing'
  const showToast = useToast()
  const [fraction, setFraction] = useState(0)

  const runTask = useEffectEvent(async signal => {
    try {
      await task({ onProgress: setFraction, signal })
    } catch (error) {
      if (!isAbortError(error)) showToast(reportError(error, failureMessage), 'error')
    }
    closeSheet()
  })

  useEffect(() => {
    if (isClosing) return
    const controller = new AbortController()
    runTask(controller.signal)
    return () => controller.abort()
  }, [isClosing])

  return (
    <Sheet title={title} message={message} isDismissible={false}>
      <ProgressBar label={title} fraction={fraction} />
    </Sheet>
  )
}
