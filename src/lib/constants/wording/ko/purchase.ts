export { purchase } from '../en/purchase';
