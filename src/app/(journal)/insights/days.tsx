export { PatternDaysScreen as default } from '../../../features/insights/pattern-days-screen';
