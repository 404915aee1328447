import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {showToast} from '../../components/showToast';
import {useCloseSeason} from '../../hooks/teams/useTeamActions';
import type {Team} from '../../models/teams';
import {TeamNameSheet} from './TeamNameSheet';

interface TeamMenuProps {
  team: Team;
  /** Absent while the team has no scores to export. */
  onExport?: () => void;
}

export function TeamMenu({team, onExport}: TeamMenuProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'closeSeason' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const closing = useCloseSeason(team.id, ({removedLinkCount}) => {
    showToast({message: t('teams.close.done', {count: removedLinkCount}), tone: 'success'});
    closeSheet();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <>
      <IconButton
        icon="more"
        variant="outline"
        label={t('teams.options')}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={t('teams.options')}>
        <View>
          <ListRow icon="edit" title={t('teams.rename')} onPress={() => setOpenSheet('rename')} />
          <ListRow
            icon="archive"
            iconColor="physical"
            title={t('teams.close.action')}
            subtitle={t('teams.close.hint')}
            onPress={() => setOpenSheet('closeSeason')}
          />
        </View>
      </Sheet>
      {openSheet === 'rename' && (
        <TeamNameSheet team={team} onSaved={closeSheet} onClose={closeSheet} />
      )}
      <ConfirmSheet
        isOpen={openSheet === 'closeSeason'}
        title={t('teams.close.title', {name: team.name})}
        message={t('teams.close.message')}
        confirmLabel={t('teams.close.confirm')}
        isDestructive
        isLoading={closing.isPending}
        onConfirm={() => closing.mutate()}
        onClose={closeSheet}>
        {onExport && (
          <Button
            variant="text"
            icon="download"
            label={t('teams.close.exportFirst')}
            onPress={onExport}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
