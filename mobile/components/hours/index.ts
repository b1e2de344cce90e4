export { OpenStateText } from './OpenStateText';
export { WeeklyHours } from './WeeklyHours';
