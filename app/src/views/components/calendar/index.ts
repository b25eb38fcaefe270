export { Calendar } from './month';
