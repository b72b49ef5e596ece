// Hooks that read one recording from the database and read it again after each change.

import { useEffect, useMemo, useReducer, useState } from 'react'
import { useSelector } from 'react-redux'
import { useServiceEvent, useServices } from './use-services.js'

function useRevision () {
  return useReducer(revision => revision + 1, 0)
}

/** Returns the recording, or null unless its status is `ready`. */
export function useRecording (recordingId) {
  const { recordings } = useServices()
  const [revision, incrementRevision] = useRevision()
  useServiceEvent('recordingsChanged', ({ recordingIds }) => {
    if (!recordingIds || recordingIds.includes(recordingId)) incrementRevision()
  })

  // The player stores its position when it closes a recording, and emits no event for that.
  const isOpenInPlayer = useSelector(state => state.player.recordingId === recordingId)

  // eslint-disable-next-line react-hooks/exhaustive-deps -- revision and isOpenInPlayer invalidate the query
  const recording = useMemo(() => recordings.getRecording(recordingId), [recordings, recordingId, revision, isOpenInPlayer])
  return recording?.status === 'ready' ? recording : null
}

export function useMarkers (recordingId) {
  const { markers } = useServices()
  const [revision, incrementRevision] = useRevision()
  useServiceEvent('markersChanged', event => {
    if (event.recordingId === recordingId) incrementRevision()
  })

  // eslint-disable-next-line react-hooks/exhaustive-deps -- revision invalidates the query
  return useMemo(() => markers.listMarkers(recordingId), [markers, recordingId, revision])
}

export function useIsFileMissing (filePath) {
  const { recordings } = useServices()
  const [missingPath, setMissingPath] = useState(null)

  useEffect(() => {
    recordings.hasFile({ filePath }).then(hasFile => {
      if (!hasFile) setMissingPath(filePath)
    }, console.warn)
  }, [recordings, filePath])

  return missingPath === filePath
}
