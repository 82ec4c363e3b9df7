export { calendar } from '../en/calendar';
