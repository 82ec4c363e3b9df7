export { find } from '../en/find';
