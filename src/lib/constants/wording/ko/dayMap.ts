export { dayMap } from '../en/dayMap';
