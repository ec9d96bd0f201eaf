import type * as Phone from './server-url';
import { visitor } from './visitor';

export const serverUrl: typeof Phone.serverUrl = () => visitor.origin;
