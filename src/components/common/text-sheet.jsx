import { useState } from 'react'
import { reportError } from '#src/hooks/use-action.js'
import { useAnnouncement } from '#src/hooks/use-announcement.js'
import { useCloseSheet } from '#src/hooks/use-sheet.js'
import { Sheet } from './sheet.jsx'
import { TextField } from './text-field.jsx'
import { Text } from './text.jsx'

/** Edits one line. If `onSave(text)` throws, the sheet stays open with the text and the message. */
export function TextSheet ({ title, message, fieldLabel = 'Name', initialText = '', onSave }) {
  const closeSheet = useCloseSheet()
  const [text, setText] = useState(initialText)
  const [errorMessage, setErrorMessage] = useState(null)
  useAnnouncement(errorMessage)

  function saveText () {
    try {
      onSave(text)
      closeSheet()
    } catch (error) {
      setErrorMessage(reportError(error))
    }
  }

  function changeText (nextText) {
    setText(nextText)
    setErrorMessage(null)
  }

  return (
    <Sheet title={title} message={message} actions={[{ label: 'Save', onPress: saveText }]} isDismissible={text === initialText} hasTextField>
      <Text aria-hidden variant='label' color='textSecondary'>{fieldLabel}</Text>
      <TextField
        label={fieldLabel}
        value={text}
        isInvalid={errorMessage !== null}
        autoFocus
        selectTextOnFocus
        returnKeyType='done'
        submitBehavior='submit'
        onChangeText={changeText}
        onSubmitEditing={saveText}
      />
      {errorMessage && <Text variant='secondary' color='error'>{errorMessage}</Text>}
    </Sheet>
  )
}
