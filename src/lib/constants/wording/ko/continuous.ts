export { continuous } from '../en/continuous';
