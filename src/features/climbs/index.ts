export { ClimbMenu } from './components/ClimbMenu';
export { ClimbListScreen } from './screens/ClimbListScreen';
export { NewClimbScreen } from './screens/NewClimbScreen';
export { EditClimbScreen } from './screens/EditClimbScreen';
export { HoldPickerScreen } from './screens/HoldPickerScreen';
