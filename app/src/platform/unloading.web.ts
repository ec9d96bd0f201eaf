import type * as Phone from './unloading';

export const askBeforeUnloading: typeof Phone.askBeforeUnloading = () => {
  const ask = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
};
