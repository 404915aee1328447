import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {showToast} from '../../components/showToast';

export function CrisisLine(): ReactElement {
  const {t} = useTranslation();

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() =>
      showToast({message: t('mindset.support.openFailed'), tone: 'error'}),
    );
  }

  return (
    <>
      <AppText>{t('mindset.support.lineMessage')}</AppText>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon="call"
          label={t('mindset.support.call')}
          onPress={() => openUrl('tel:988')}
        />
        <Button
          isCompact
          variant="secondary"
          icon="note"
          label={t('mindset.support.text')}
          onPress={() => openUrl('sms:988')}
        />
      </ButtonRow>
    </>
  );
}
