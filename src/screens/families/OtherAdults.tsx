import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {SwitchRow} from '../../components/SwitchRow';
import {useConfirm} from '../../components/useConfirm';
import {useStopCoachNotes} from '../../hooks/families/useParentActions';
import {useRemoveLink} from '../../hooks/links/useLinks';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import type {Family, OtherAdult} from '../../models/families';

function AdultCard({family, adult}: {family: Family; adult: OtherAdult}): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const removal = useRemoveLink();
  const stopping = useStopCoachNotes(family.athleteId, adult.linkId);
  const areNotesStopped = stopping.isPending ? stopping.variables : adult.notesStopped;
  const name = adult.displayName;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('connections.removal.title', {name}),
      message: t('families.adults.removalMessage', {name: family.displayName}),
      confirmLabel: t('connections.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(adult.linkId);
    }
  }

  return (
    <Card spacing="rows">
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t(`common.roles.${adult.role}`)}
        trailing={
          adult.canRemove && (
            <IconButton
              icon="userRemove"
              color="secondary"
              label={t('connections.removal.action', {name})}
              isDisabled={!isOnline || removal.isPending}
              onPress={() => void confirmRemoval()}
            />
          )
        }
      />
      {adult.role === 'coach' && (
        <>
          <Divider />
          <SwitchRow
            label={t('families.adults.allowNotes', {name})}
            description={t(areNotesStopped ? 'families.adults.stopped' : 'families.adults.allowed')}
            isChecked={!areNotesStopped}
            isDisabled={!isOnline || stopping.isPending}
            onChange={isAllowed => stopping.mutate(!isAllowed)}
          />
        </>
      )}
    </Card>
  );
}

export function OtherAdults({family}: {family: Family}): ReactElement {
  return (
    <>
      {family.adults.map(adult => (
        <AdultCard key={adult.linkId} family={family} adult={adult} />
      ))}
    </>
  );
}
