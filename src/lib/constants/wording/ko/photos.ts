export { photos } from '../en/photos';
