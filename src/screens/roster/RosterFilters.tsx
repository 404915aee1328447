import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {ChipGroup} from '../../components/ChipGroup';
import {IconButton} from '../../components/IconButton';
import {TextField} from '../../components/TextField';
import type {RosterFilter} from '../../domain/roster';
import {useAccount} from '../../hooks/account/useAccount';
import type {Team} from '../../models/teams';

interface RosterFiltersProps {
  teams: Team[];
  filter: RosterFilter;
  onChange: (filter: RosterFilter) => void;
  onExport: () => void;
}

export function RosterFilters({
  teams,
  filter,
  onChange,
  onExport,
}: RosterFiltersProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCoach = useAccount().role === 'coach';
  return (
    <>
      <View className="flex-row items-center gap-2">
        <TextField
          label={t('roster.search.label')}
          isLabelHidden
          placeholder={t('common.search')}
          leadingIcon="search"
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          clearButtonMode="while-editing"
          value={filter.searchText}
          onChangeText={searchText => onChange({...filter, searchText})}
          className="flex-1"
        />
        {isCoach && (
          <>
            <Button
              variant="secondary"
              isCompact
              label={t('teams.title')}
              onPress={() => navigation.navigate('Teams')}
            />
            <IconButton
              icon="download"
              variant="outline"
              label={t('teams.export.action')}
              onPress={onExport}
            />
          </>
        )}
      </View>
      {teams.length > 0 && (
        <ChipGroup
          isScrollable
          label={t('teams.filter')}
          options={[
            {value: null, label: t('common.all')},
            ...teams.map(({id, name}) => ({value: id, label: name})),
          ]}
          value={filter.teamId}
          onChange={teamId => onChange({...filter, teamId})}
        />
      )}
    </>
  );
}
