export { archive } from '../en/archive';
