let idCount = 0

/** Stand-in for react-native-uuid. Ids are reproducible, unique across devices, and do not sort in creation order. */
export const fakeUuid = {
  v4 () {
    const prefix = (Math.imul(++idCount, 0x9e3779b1) >>> 0).toString(16).padStart(8, '0')
    return `${prefix}-0000-4000-8000-${idCount.toString(16).padStart(12, '0')}`
  }
}
