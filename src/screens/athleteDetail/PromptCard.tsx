import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';

export function PromptCard({prompt}: {prompt: string | null}): ReactElement | null {
  const {t} = useTranslation();
  if (!prompt) {
    return null;
  }
  return (
    <Card isHighlighted>
      <CardHeader icon="chat" title={t('roster.detail.prompt')} />
      <AppText variant="lead">{prompt}</AppText>
    </Card>
  );
}
