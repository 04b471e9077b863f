import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { Dialog, type Question } from '../ui';
import { requiredContext } from './requiredContext';

type Ask = (question: Question) => Promise<boolean>;

const [DialogContext, useAsk] = requiredContext<Ask>('DialogProvider');
export { useAsk };

export function DialogProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [open, setOpen] = useState<{
    question: Question;
    answer(confirmed: boolean): void;
  } | null>(null);
  const ask: Ask = useCallback(question => {
    Keyboard.dismiss();
    return new Promise(answer => setOpen({ question, answer }));
  }, []);
  return (
    <DialogContext value={ask}>
      {children}
      {open && (
        <Dialog
          question={open.question}
          onAnswer={confirmed => {
            setOpen(null);
            open.answer(confirmed);
          }}
        />
      )}
    </DialogContext>
  );
}
