import { FlashList } from '@shopify/flash-list'

// FlashList's default keeps the first visible row in place, which hides a row that is inserted above it.
const NO_POSITION_MAINTENANCE = { disabled: true }

const getKey = item => item.key
const getType = item => item.type

/** A virtualized list. By default, each item has a `key` and a `type`. */
export function List (props) {
  return <FlashList keyExtractor={getKey} getItemType={getType} maintainVisibleContentPosition={NO_POSITION_MAINTENANCE} {...props} />
}
