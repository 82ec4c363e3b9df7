export { reminder } from '../en/reminder';
