import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useTeams} from '../../hooks/teams/useTeams';

/** One banner for each of a coach's teams that has requests to approve. */
export function JoinRequestBanners(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: teams = []} = useTeams();
  return (
    <>
      {teams
        .filter(team => team.requests.length > 0)
        .map(({id, name, requests}) => (
          <Banner
            key={id}
            icon="userAdd"
            message={t('teams.requests.banner', {count: requests.length, name})}
            action={{
              label: t('teams.requests.review'),
              onPress: () => navigation.navigate('Team', {teamId: id}),
            }}
          />
        ))}
    </>
  );
}
