import BusinessDeletion from '~components/account/BusinessDeletion';
import MemberDeletion from '~components/account/MemberDeletion';
import {isLastOwner} from '~domain/members/roles';
import {useBusiness} from '~hooks/useBusiness';
import {useMember} from '~hooks/useMember';
import {useMembers} from '~hooks/useMembers';

const DeleteAccountScreen = () => {
  const business = useBusiness();
  const member = useMember();
  const {activeMembers} = useMembers();
  return isLastOwner(member, activeMembers) ? (
    <BusinessDeletion business={business} />
  ) : (
    <MemberDeletion business={business} />
  );
};

export default DeleteAccountScreen;
