import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {ListScreen} from '../../components/ListScreen';
import {OptionCard} from '../../components/OptionCard';
import {Pill} from '../../components/Pill';
import {ScreenHeader} from '../../components/ScreenHeader';
import {TextField} from '../../components/TextField';
import {searchTimeZones} from '../../domain/timeZones';
import {useProfile} from '../../hooks/account/useAccount';
import {useServices} from '../../hooks/session/useServices';
import {SaveFooter} from './SaveFooter';
import {useSaveSettings} from './useSaveSettings';

export function TimeZoneScreen(): ReactElement {
  const {t} = useTranslation();
  const savedName = useProfile().timezone;
  const phoneName = useServices().clock.getTimeZone();
  const [query, setQuery] = useState('');
  const [selectedName, setSelectedName] = useState(savedName);
  const {save, ...saveState} = useSaveSettings(selectedName !== savedName);
  const zones = useMemo(
    () => searchTimeZones(query, [savedName, phoneName]),
    [query, savedName, phoneName],
  );

  return (
    <ListScreen
      header={<ScreenHeader title={t('settings.timeZone.title')} />}
      footer={<SaveFooter {...saveState} onSave={() => save({timezone: selectedName})} />}
      gap={8}
      ListHeaderComponent={
        <View className="gap-3 pb-1">
          <AppText tone="secondary">{t('settings.timeZone.message')}</AppText>
          <TextField
            label={t('settings.timeZone.search')}
            leadingIcon="search"
            autoCorrect={false}
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState illustration="search" message={t('settings.timeZone.noMatch')} />
      }
      data={zones}
      keyExtractor={zone => zone.name}
      renderItem={({item: {name, city, region}}) => (
        <OptionCard
          title={city}
          description={region}
          isSelected={name === selectedName}
          onPress={() => setSelectedName(name)}>
          {name === phoneName && (
            <Pill
              tone="accent"
              icon="phone"
              label={t('settings.timeZone.phone')}
              className="mt-1"
            />
          )}
        </OptionCard>
      )}
    />
  );
}
