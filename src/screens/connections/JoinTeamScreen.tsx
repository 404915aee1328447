import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {showToast} from '../../components/showToast';
import {getErrorMessage} from '../../hooks/errors/getErrorMessage';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import {usePreviewTeam, useRequestToJoin} from '../../hooks/teams/useMemberships';
import type {Membership, TeamPreview} from '../../models/teams';
import type {ApiErrorCode} from '../../services/api/client';
import {CodeEntryScreen} from '../shared/CodeEntryScreen';
import {OfflineBanner} from '../shared/OfflineBanner';
import {SharedDataSummary} from './SharedDataSummary';

const CODE_LENGTH = 8;

function useJoinErrorMessages(): Partial<Record<ApiErrorCode, string>> {
  const {t} = useTranslation();
  return {
    invalid_team_code: t('connections.join.invalidCode'),
    parent_required: t('connections.join.parentRequired'),
    pro_cannot_link: t('connections.pro.message'),
    limit_reached: t('connections.join.limitReached'),
  };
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
  const errorMessages = useJoinErrorMessages();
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
          {request.error && (
            <Banner tone="error" message={getErrorMessage(request.error, errorMessages)} />
          )}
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
  const preview = usePreviewTeam();
  const errorMessages = useJoinErrorMessages();
  if (preview.isSuccess) {
    return <TeamConfirmation team={preview.data} code={preview.variables} onBack={preview.reset} />;
  }
  return (
    <CodeEntryScreen
      title={t('connections.join.title')}
      message={t('connections.join.message')}
      label={t('connections.join.codeLabel')}
      submitLabel={t('connections.join.find')}
      length={CODE_LENGTH}
      mode="alphanumeric"
      errorMessages={errorMessages}
      onSubmit={preview.mutateAsync}>
      <OfflineBanner />
    </CodeEntryScreen>
  );
}
