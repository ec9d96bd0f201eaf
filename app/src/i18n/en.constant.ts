import { textsIn } from './texts-in';

export default textsIn('en');
