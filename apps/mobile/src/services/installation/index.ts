export { keepInstalled } from './keepInstalled';
