import { Icon } from './icon.jsx'

export function CheckboxIcon ({ isChecked }) {
  return <Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} color={isChecked ? 'textAccent' : 'textSecondary'} />
}
