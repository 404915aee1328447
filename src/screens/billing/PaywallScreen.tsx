import type {StaticScreenProps} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {type GatedFeature, isMember} from '../../domain/access';
import {useAccount} from '../../hooks/account/useAccount';
import {useEntitlement, useServerTime} from '../../hooks/billing/useEntitlement';
import {ClubCodeSheet} from './ClubCodeSheet';
import {CoverageView} from './CoverageView';
import {MembershipView} from './MembershipView';
import {OfferView} from './OfferView';

type PaywallScreenProps = StaticScreenProps<{feature?: GatedFeature} | undefined>;

/** Follows the entitlement, so a purchase that is approved later also ends in the welcome. */
export function PaywallScreen({route}: PaywallScreenProps): ReactElement {
  const {role} = useAccount();
  const entitlement = useEntitlement().data;
  const hasMembership = isMember(entitlement, useServerTime());
  const [wasMemberOnOpen] = useState(hasMembership);
  const [isClubSheetOpen, setIsClubSheetOpen] = useState(false);
  const openClubSheet = (): void => setIsClubSheetOpen(true);

  if (role !== 'athlete') {
    return <CoverageView />;
  }
  return (
    <>
      {entitlement && hasMembership ? (
        <MembershipView
          entitlement={entitlement}
          isNew={!wasMemberOnOpen}
          onEnterClubCode={openClubSheet}
        />
      ) : (
        <OfferView feature={route.params?.feature} onEnterClubCode={openClubSheet} />
      )}
      <ClubCodeSheet isOpen={isClubSheetOpen} onClose={() => setIsClubSheetOpen(false)} />
    </>
  );
}
