import { useCallback } from 'react'
import { useDispatch } from 'react-redux'
import { getUserMessage, logUnexpectedError } from '#src/common/user-error.js'
import { toastShown } from '#src/store/toast.js'

const FALLBACK_MESSAGE = 'That didn’t work. Check that the phone has free space, then try again.'

/** Returns the text to show for `error`, and logs an error that has no user message. */
export function reportError (error, fallbackMessage = FALLBACK_MESSAGE) {
  logUnexpectedError('An action', error)
  return getUserMessage(error, fallbackMessage)
}

export function useToast () {
  const dispatch = useDispatch()
  return useCallback((message, tone = 'info') => { dispatch(toastShown({ message, tone })) }, [dispatch])
}

/** Returns `runAction(action, fallbackMessage)`, which shows a failure of `action` as a toast. */
export function useAction () {
  const showToast = useToast()
  return useCallback(async (action, fallbackMessage) => {
    try {
      await action()
    } catch (error) {
      showToast(reportError(error, fallbackMessage), 'error')
    }
  }, [showToast])
}
