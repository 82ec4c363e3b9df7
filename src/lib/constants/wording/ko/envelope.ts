export { envelope } from '../en/envelope';
