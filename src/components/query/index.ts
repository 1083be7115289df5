export { QueryList } from './QueryList';
export { QueryNotice } from './QueryNotice';
export { QueryView } from './QueryView';
