import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {showErrorToast} from '../../hooks/errors/showErrorToast';
import {useServices} from '../../hooks/session/useServices';

interface RecoveryCodeCardProps {
  title: string;
  code: string;
  isHighlighted?: boolean;
}

export function RecoveryCodeCard({
  title,
  code,
  isHighlighted,
}: RecoveryCodeCardProps): ReactElement {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const groups = code.split('-');

  function shareCode(): void {
    sharing.shareText(code).catch(showErrorToast);
  }

  return (
    <Card isHighlighted={isHighlighted}>
      <CardHeader icon="key" iconColor="yellow" title={title} />
      <View
        role="img"
        accessible
        // Spaces make a screen reader spell the symbols instead of pronouncing them as words.
        aria-label={`${title}: ${groups.map(group => [...group].join(' ')).join(', ')}`}
        className="flex-row flex-wrap gap-2">
        {groups.map((group, index) => (
          <View key={index} className="grow basis-[30%] items-center rounded-2xl bg-track py-3">
            <AppText variant="subtitle" maxFontSizeMultiplier={1.2} className="tracking-[2px]">
              {group}
            </AppText>
          </View>
        ))}
      </View>
      <Button
        isCompact
        variant="secondary"
        icon="share"
        label={t('journal.recovery.share')}
        onPress={shareCode}
      />
    </Card>
  );
}
