import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { useSystemBack } from './use-system-back';

interface Props extends Pick<ModalProps, 'transparent' | 'children'> {
  label: string;
  onClose: () => void;
}

/** Covers its screen for as long as it is rendered. Back closes it. */
export function Overlay({ label, onClose, ...modal }: Props) {
  const navigation = use(NavigationContext);
  useSystemBack(onClose);
  // A screen that is left may stay mounted, and this would cover the next one.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
      {...modal}
    />
  );
}
