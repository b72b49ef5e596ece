import { ConfirmSheet } from '#src/components/common/confirm-sheet.jsx'
import { useServices } from '#src/hooks/use-services.js'
import { PROBLEMS } from '#src/recorder/messages.js'

export function MicrophoneSheet () {
  const { recorder } = useServices()
  return <ConfirmSheet title='Microphone off' message={PROBLEMS.microphoneDenied.message} closeLabel='Not now' confirmLabel='Open Settings' onConfirm={() => recorder.openSystemSettings()} />
}
