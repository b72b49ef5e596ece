import { useEffect } from 'react'
import { useSelector } from 'react-redux'
import { useLocation, useNavigate } from 'react-router-native'
import { useServiceEvent } from '#src/hooks/use-services.js'
import { useShowSheet } from '#src/hooks/use-sheet.js'
import { isCapturing } from '#src/recorder/status.js'
import { PATHS } from '#src/routes.js'
import { MicrophoneSheet } from './microphone-sheet.jsx'

/** Opens the Recorder whenever a recording is open, whether a tap, the shortcut or an earlier activity started it. */
export function RecorderLauncher () {
  const navigate = useNavigate()
  const showSheet = useShowSheet()
  const isRecordingOpen = useSelector(state => isCapturing(state.recorder.status))
  const isRecorderShown = useLocation().pathname === PATHS.recorder

  useEffect(() => {
    if (isRecordingOpen && !isRecorderShown) navigate(PATHS.recorder)
  }, [isRecordingOpen, isRecorderShown, navigate])

  useServiceEvent('microphoneDenied', () => showSheet(<MicrophoneSheet />))
  return null
}
