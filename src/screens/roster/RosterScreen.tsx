import {StackActions, useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback, useState} from 'react';
import {useAccount} from '../../hooks/account/useAccount';
import {useAlertPushes} from '../../hooks/roster/useAlertPushes';
import {useAthleteCacheEviction} from '../../hooks/roster/useAthleteCacheEviction';
import {useMidnightRefresh} from '../../hooks/roster/useMidnightRefresh';
import {useRoster} from '../../hooks/roster/useRoster';
import {InviteCodeSheet} from './InviteCodeSheet';
import {RosterCards} from './RosterCards';
import {RosterList} from './RosterList';

const MAX_CARD_COUNT = 6;

/** The adult's home. It stays mounted under every other screen, so it hosts the role's effects. */
export function RosterScreen(): ReactElement {
  const navigation = useNavigation();
  const isCoach = useAccount().role === 'coach';
  const {data: athletes} = useRoster();
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const [openedPushCount, setOpenedPushCount] = useState(0);

  useAthleteCacheEviction(athletes);
  useMidnightRefresh();
  useAlertPushes(
    useCallback(() => {
      navigation.dispatch(StackActions.popTo('Roster'));
      setOpenedPushCount(count => count + 1);
    }, [navigation]),
  );

  const openCodeSheet = (): void => setIsCodeSheetOpen(true);
  return (
    <>
      {athletes && athletes.length > (isCoach ? 0 : MAX_CARD_COUNT) ? (
        // The key resets the filters and the scroll position, which could hide a pushed alert.
        <RosterList key={openedPushCount} athletes={athletes} onEnterCode={openCodeSheet} />
      ) : (
        <RosterCards key={openedPushCount} onEnterCode={openCodeSheet} />
      )}
      <InviteCodeSheet isOpen={isCodeSheetOpen} onClose={() => setIsCodeSheetOpen(false)} />
    </>
  );
}
