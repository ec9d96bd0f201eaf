import { Platform } from 'react-native';

const QUESTIONS = Platform.select({ ios: 1, android: 2 });

/** A permission as the system keeps it. `answer` is what the person says when asked. */
export function systemPermission(usualAnswer) {
  const fresh = { status: 'undetermined', answer: usualAnswer, refusals: 0 };
  const permission = {
    ...fresh,
    reset: () => void Object.assign(permission, fresh),
    read: () => ({
      status: permission.status,
      granted: permission.status === 'granted',
      canAskAgain: permission.refusals < QUESTIONS,
      expires: 'never',
    }),
    ask() {
      const { granted, canAskAgain } = permission.read();
      if (granted || !canAskAgain) return;
      permission.status = permission.answer;
      if (permission.answer === 'denied') permission.refusals++;
    },
    /** The end of "Only this time". */
    expire: () =>
      void (permission.status = Platform.select({ ios: 'undetermined', android: 'denied' })),
  };
  return permission;
}
