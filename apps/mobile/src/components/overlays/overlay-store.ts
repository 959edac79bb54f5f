import { createStore, type StoreApi } from 'zustand/vanilla';
import { t } from '../../i18n';
import type { ButtonVariant } from '../Button';

type Words = { title: string; message?: string };
type Choice<Answer> = { answer: Answer; label: string; variant?: ButtonVariant };

export type OpenDialog = Words & {
  buttons: { label: string; variant?: ButtonVariant; onPress: () => void }[];
  onDismiss: () => void;
};

export type ToastContent = { message: string; action?: { label: string; onPress: () => void } };

/** Dialogs and toasts, which any code can raise over any screen. */
export type Overlays = StoreApi<{ dialogs: OpenDialog[]; toast?: ToastContent }> & {
  /** Resolves to the chosen answer, or to nothing if the dialog is dismissed. Dialogs take turns. */
  ask: <const Answer>(
    question: Words & { choices: Choice<Answer>[] }
  ) => Promise<Answer | undefined>;
  confirm: (question: Words & { confirmLabel: string; destructive?: boolean }) => Promise<boolean>;
  inform: (words: Words) => Promise<void>;
  showToast: (toast: ToastContent) => void;
  hideToast: () => void;
};

export function createOverlays(): Overlays {
  const store = createStore<{ dialogs: OpenDialog[]; toast?: ToastContent }>(() => ({
    dialogs: [],
  }));

  const ask: Overlays['ask'] = ({ choices, ...words }) =>
    new Promise((resolve) => {
      const closeWith = (answer?: (typeof choices)[number]['answer']): void => {
        store.setState(({ dialogs }) => ({ dialogs: dialogs.filter((open) => open !== dialog) }));
        resolve(answer);
      };
      const dialog: OpenDialog = {
        ...words,
        buttons: choices.map(({ answer, ...look }) => ({
          ...look,
          onPress: () => closeWith(answer),
        })),
        onDismiss: () => closeWith(),
      };
      store.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
    });

  return {
    ...store,
    ask,
    async confirm({ confirmLabel, destructive, ...words }) {
      const choices: Choice<boolean>[] = [
        { answer: true, label: confirmLabel, variant: destructive ? 'danger' : 'primary' },
        { answer: false, label: t('common.cancel'), variant: 'secondary' },
      ];
      return (await ask({ ...words, choices })) ?? false;
    },
    async inform(words) {
      await ask({ ...words, choices: [{ answer: true, label: t('common.ok') }] });
    },
    showToast: (toast) => store.setState({ toast }),
    hideToast: () => store.setState({ toast: undefined }),
  };
}
