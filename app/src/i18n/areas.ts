export { addPlace } from './add-place';
export { common } from './common';
export { errors, fieldErrors } from './errors';
export { place } from './place';
export { profile } from './profile';
export { ratings } from './ratings';
export { search } from './search';
export { signIn } from './sign-in';
export { write } from './write';
