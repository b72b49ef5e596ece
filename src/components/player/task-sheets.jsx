// The Player's long operations, each with progress and Cancel.

import { ProgressSheet } from '#src/components/common/progress-sheet.jsx'
import { useToast } from '#src/hooks/use-action.js'
import { useServices } from '#src/hooks/use-services.js'

export function SaveClipSheet ({ recordingId, span }) {
  const { clips, recordings } = useServices()
  const showToast = useToast()

  async function saveClip (options) {
    const clipId = await clips.saveClip({ recordingId, ...span, ...options })
    showToast(`Saved “${recordings.getRecording(clipId).name}” to the Library.`)
  }

  return <ProgressSheet title='Saving clip' message='The original stays as it is.' failureMessage='The clip couldn’t be saved.' task={saveClip} />
}

export function ShareProgressSheet ({ task }) {
  return <ProgressSheet title='Preparing to share' message='Making a copy to send.' failureMessage='The recording couldn’t be shared.' task={task} />
}
