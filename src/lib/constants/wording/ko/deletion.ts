export { deletion } from '../en/deletion';
