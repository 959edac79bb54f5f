import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { t } from '../../../i18n';
import { useEditor } from '../state/use-editor';

type Props = {
  title: string;
  /** Buttons that stand before Done. */
  actions?: ReactNode;
  children: ReactNode;
};

/** A sheet whose fields edit the draft as they change, so no way of closing it loses anything. */
export function EditSheet({ title, actions, children }: Props): ReactNode {
  const { closeSheet } = useEditor();
  const footer = (
    <>
      {actions}
      <Button className="flex-1" label={t('common.done')} onPress={closeSheet} />
    </>
  );
  return (
    <Sheet title={title} onClose={closeSheet} footer={footer}>
      {children}
    </Sheet>
  );
}
