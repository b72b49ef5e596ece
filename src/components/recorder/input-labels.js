export const INPUT_LABELS = {
  builtin: { icon: 'microphone-outline', short: 'Built-in', long: 'Built-in microphone' },
  bluetooth: { icon: 'bluetooth', short: 'Bluetooth', long: 'Bluetooth microphone' },
  wired: { icon: 'headset', short: 'Wired', long: 'Wired microphone' }
}
