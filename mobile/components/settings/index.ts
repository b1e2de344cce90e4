export { DeletionConsequences } from './DeletionConsequences';
export { OpenParcelsWarning } from './OpenParcelsWarning';
export { ProfileRows } from './ProfileRows';
export { SettingsScreen } from './SettingsScreen';
