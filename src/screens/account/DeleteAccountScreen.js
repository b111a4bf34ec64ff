import BusinessDeletion from '~components/account/BusinessDeletion';
import MemberDeletion from '~components/account/MemberDeletion';
import {isLastOwner} from '~domain/members/roles';
import {useMember} from '~hooks/members/useMember';
import {useMembers} from '~hooks/members/useMembers';
import {useBusiness} from '~hooks/store/useBusiness';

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
