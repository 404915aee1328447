import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/useConfirm';

/** Returns a function that asks whether to discard a draft, and resolves to the answer. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discardDraft.title'),
      message: t('common.discardDraft.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.discardDraft.keepEditing'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen closes while `hasDraft`, by any button or gesture. Call the returned
 * function once the draft is saved, before navigating away.
 */
export function useDiscardGuard(hasDraft: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSavedRef = useRef(false);

  usePreventRemove(hasDraft, async ({data}) => {
    if (isSavedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return useCallback(() => {
    isSavedRef.current = true;
  }, []);
}
