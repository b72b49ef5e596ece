/** Lets a launch find the queued recordings without reading the library. */
export function createQueuedIndex (database) {
  database.execute("CREATE INDEX recordings_queued ON recordings (id) WHERE upload_state = 'queued'")
}
