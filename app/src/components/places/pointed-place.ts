import { action, observable } from 'mobx';

const pointed = observable.set<string>();

/** Whether a place's card and its pin stand out together. */
export const isPointedAt = (id: string): boolean => pointed.has(id);

export const pointAt = action((id?: string) => void pointed.replace(id ? [id] : []));
