// Role tokens. Components read these through useTheme and contain no colour literal.

const VERMILION = '#ff492f'
const NEAR_BLACK = '#120a06'
const AMBER = '#e0b04a'

export const lightTheme = {
  statusBarStyle: 'dark-content',
  hasTextShadow: false,
  colors: {
    background: '#f7f7f4',
    backgroundSecondary: '#eee2d5',
    backgroundPressed: '#e9e7e1',
    backgroundSelected: '#f8e8e3',
    overlay: '#fbfaf7',
    scrim: '#23211d66',
    text: '#23211d',
    textSecondary: '#655f59',
    textAccent: '#bd2d15',
    textOnAccent: NEAR_BLACK,
    textInverse: '#fbfaf7',
    border: '#d6cfc3',
    divider: '#ece7dd',
    track: '#d6cfc3',
    accent: VERMILION,
    toggleActive: '#4a3520',
    success: '#247342',
    warning: '#7d5800',
    error: '#b3261e',
    waveform: '#cfc7b9'
  }
}

export const darkTheme = {
  statusBarStyle: 'light-content',
  hasTextShadow: false,
  colors: {
    background: '#171411',
    backgroundSecondary: '#221e1a',
    backgroundPressed: '#2e2923',
    backgroundSelected: '#2e1913',
    overlay: '#26211c',
    scrim: '#000000a6',
    text: '#efe9df',
    textSecondary: '#b3aa9d',
    textAccent: '#ff6a52',
    textOnAccent: NEAR_BLACK,
    textInverse: '#171411',
    border: '#3d362f',
    divider: '#29241f',
    track: '#4a423a',
    accent: VERMILION,
    toggleActive: '#efe9df',
    success: '#6cc48c',
    warning: AMBER,
    error: '#ff8a7a',
    waveform: '#4a423a'
  }
}

/** The nested theme of whatever is live: recording, playing, transferring. */
export const displayTheme = {
  statusBarStyle: 'light-content',
  hasTextShadow: true,
  colors: {
    ...darkTheme.colors,
    background: NEAR_BLACK,
    backgroundSecondary: '#22110a',
    backgroundEdge: '#0a0604',
    backgroundPressed: '#2b110a',
    backgroundSelected: '#260d07',
    overlay: NEAR_BLACK,
    scanline: '#00000038',
    text: VERMILION,
    textSecondary: '#e04a31',
    textAccent: '#ffd9cf',
    border: '#5a2114',
    divider: '#31130b',
    track: '#31130b',
    error: AMBER,
    waveform: '#a8432b'
  }
}
