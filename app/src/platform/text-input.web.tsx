import { useEffect, useEffectEvent, useImperativeHandle, useRef, type Ref } from 'react';
import { TextInput as Plain, type TextInputProps } from 'react-native';

/** Also reports what was typed into a served page before its script arrived. */
export function TextInput({ ref, ...props }: TextInputProps & { ref?: Ref<Plain> }) {
  const input = useRef<Plain & { value: string }>(null);
  useImperativeHandle(ref, () => input.current as Plain, []);

  const reportEarlyText = useEffectEvent(() => {
    const typed = input.current?.value;
    if (typed && !props.value) props.onChangeText?.(typed);
  });
  useEffect(() => reportEarlyText(), []);

  return <Plain ref={input} {...props} />;
}
