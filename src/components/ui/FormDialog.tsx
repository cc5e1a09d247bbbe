import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Dialog } from './Dialog';

interface FormDialogProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A dialog with text fields. A tap beside it only dismisses the keyboard, so no text is lost. */
export function FormDialog(props: FormDialogProps): ReactElement {
  const navigation = useNavigation();
  // This blocks nothing. It marks the screen as having unsaved input, which an import keeps open.
  usePreventRemove(true, ({ data }) => navigation.dispatch(data.action));
  return <Dialog {...props} onScrimPress={Keyboard.dismiss} />;
}
