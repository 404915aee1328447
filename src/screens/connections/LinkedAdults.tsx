import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {SectionHeading} from '../../components/SectionHeading';
import {useConfirm} from '../../components/useConfirm';
import {useAccount, useProfile} from '../../hooks/account/useAccount';
import {useRemoveLink} from '../../hooks/links/useLinks';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import type {Link} from '../../models/links';

export function LinkedAdults({links}: {links: Link[]}): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const {email} = useAccount();
  const {isUnder13} = useProfile();
  const removal = useRemoveLink();
  const parentCount = links.filter(link => link.adultRole === 'parent').length;

  async function confirmRemoval({id, adultName, adultRole}: Link): Promise<void> {
    const isLastParent = adultRole === 'parent' && parentCount === 1;
    const consequences = [
      t(`connections.removal.${adultRole}`),
      isLastParent && isUnder13 && t('connections.removal.pausesUploads'),
      isLastParent && !email && t('connections.removal.endsSignIn'),
    ];
    const isConfirmed = await confirm({
      title: t('connections.removal.title', {name: adultName}),
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: t('connections.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(id);
    }
  }

  return (
    <>
      <SectionHeading title={t('connections.linkedHeading')} />
      <Card spacing="rows">
        {links.map(link => (
          <ListRow
            key={link.id}
            leading={<Avatar name={link.adultName} />}
            title={link.adultName}
            subtitle={
              link.notesVisibleToParents
                ? t('connections.coachWithVisibleNotes')
                : t(`common.roles.${link.adultRole}`)
            }
            trailing={
              <IconButton
                icon="userRemove"
                color="secondary"
                label={t('connections.removal.action', {name: link.adultName})}
                isDisabled={!isOnline || removal.isPending}
                onPress={() => void confirmRemoval(link)}
              />
            }
          />
        ))}
      </Card>
    </>
  );
}
