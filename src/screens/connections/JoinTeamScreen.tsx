import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CodeInput} from '../../components/CodeInput';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {showToast} from '../../components/showToast';
import {StepHeading} from '../../components/StepHeading';
import {getErrorMessage} from '../../hooks/errors/getErrorMessage';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import {usePreviewTeam, useRequestToJoin} from '../../hooks/teams/useMemberships';
import type {Membership, TeamPreview} from '../../models/teams';
import {OfflineBanner} from '../shared/OfflineBanner';
import {SharedDataSummary} from './SharedDataSummary';

const CODE_LENGTH = 8;

function useJoinErrorMessage(error: Error | null): string | undefined {
  const {t} = useTranslation();
  if (!error) {
    return undefined;
  }
  return getErrorMessage(error, {
    invalid_team_code: t('connections.join.invalidCode'),
    parent_required: t('connections.join.parentRequired'),
    pro_cannot_link: t('connections.pro.message'),
    limit_reached: t('connections.join.limitReached'),
  });
}

interface TeamConfirmationProps {
  team: TeamPreview;
  code: string;
  onBack: () => void;
}

function TeamConfirmation({team, code, onBack}: TeamConfirmationProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const request = useRequestToJoin();
  const errorMessage = useJoinErrorMessage(request.error);
  const names = {team: team.teamName, coach: team.coachName};

  function handleRequested({requestId}: Membership): void {
    const message = t(requestId ? 'connections.join.sent' : 'connections.join.isMember', names);
    showToast({message, tone: 'success'});
    navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('connections.join.title')} onBack={onBack} />}
      footer={
        <>
          {errorMessage && <Banner tone="error" message={errorMessage} />}
          <Button
            label={t('connections.join.submit')}
            isLoading={request.isPending}
            isDisabled={!isOnline}
            onPress={() => request.mutate(code, {onSuccess: handleRequested})}
          />
        </>
      }>
      <OfflineBanner />
      <Card isHighlighted className="items-center">
        <Avatar name={team.coachName} size={64} />
        <View className="max-w-full gap-1">
          <AppText variant="subtitle" isHeading className="text-center">
            {team.teamName}
          </AppText>
          <AppText tone="secondary" className="text-center">
            {t('connections.join.preview', names)}
          </AppText>
        </View>
      </Card>
      <SharedDataSummary />
      {team.notesVisibleToParents && (
        <Banner icon="shield" message={t('connections.join.notesVisible', names)} />
      )}
    </Screen>
  );
}

export function JoinTeamScreen(): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');
  const preview = usePreviewTeam();
  const errorMessage = useJoinErrorMessage(preview.error);

  if (preview.isSuccess) {
    return <TeamConfirmation team={preview.data} code={preview.variables} onBack={preview.reset} />;
  }
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('connections.join.find')}
          isLoading={preview.isPending}
          isDisabled={!isOnline || code.length < CODE_LENGTH}
          onPress={() => preview.mutate(code)}
        />
      }>
      <OfflineBanner />
      <StepHeading title={t('connections.join.title')} message={t('connections.join.message')} />
      <CodeInput
        label={t('connections.join.codeLabel')}
        isLabelHidden
        mode="alphanumeric"
        length={CODE_LENGTH}
        autoFocus
        value={code}
        error={errorMessage}
        onChange={newCode => {
          preview.reset();
          setCode(newCode);
        }}
        onComplete={preview.mutate}
      />
    </Screen>
  );
}
