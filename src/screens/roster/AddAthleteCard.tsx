import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {ListRow} from '../../components/ListRow';
import {useAccount} from '../../hooks/account/useAccount';

/** The two ways to add athletes: an invite code, and a child's account or a team. */
export function AddAthleteCard({onEnterCode}: {onEnterCode: () => void}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCoach = useAccount().role === 'coach';
  return (
    <Card spacing="rows">
      <ListRow
        icon="link"
        iconColor="mental"
        title={t('roster.add.code')}
        subtitle={t('roster.add.codeHint')}
        onPress={onEnterCode}
      />
      <Divider />
      {isCoach ? (
        <ListRow
          icon="team"
          iconColor="lime"
          title={t('roster.add.teams')}
          subtitle={t('roster.add.teamsHint')}
          onPress={() => navigation.navigate('Teams')}
        />
      ) : (
        <ListRow
          icon="child"
          iconColor="yellow"
          title={t('roster.add.child')}
          subtitle={t('roster.add.childHint')}
          onPress={() => navigation.navigate('AddChild')}
        />
      )}
    </Card>
  );
}
