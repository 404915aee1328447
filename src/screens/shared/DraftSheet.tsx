import {type ReactElement, type ReactNode, useState} from 'react';
import {Sheet} from '../../components/Sheet';
import {useConfirmDiscard} from './useDiscardGuard';

interface DraftSheetProps {
  title: string;
  onClose: () => void;
  renderForm: (onDirtyChange: (isDirty: boolean) => void) => ReactNode;
}

/** A sheet that is open while mounted, and asks before closing while its form is dirty. */
export function DraftSheet({title, onClose, renderForm}: DraftSheetProps): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  const [hasDraft, setHasDraft] = useState(false);

  async function requestClose(): Promise<void> {
    if (!hasDraft || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet isOpen title={title} hasDraft={hasDraft} onClose={requestClose}>
      {renderForm(setHasDraft)}
    </Sheet>
  );
}
