export const PATHS = {
  library: '/',
  recorder: '/recorder',
  player: '/player/:recordingId',
  categories: '/categories',
  settings: '/settings',
  queue: '/queue',
  restore: '/restore'
}

export const getPlayerPath = recordingId => PATHS.player.replace(':recordingId', recordingId)
