export { stats } from '../en/stats';
