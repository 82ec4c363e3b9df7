export { welcome } from '../en/welcome';
