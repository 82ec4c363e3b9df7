export { reader } from '../en/reader';
