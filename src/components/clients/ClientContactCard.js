import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import {IconButton, ListRow, SectionCard} from '~components/common';
import {useContactActions} from '~hooks/ui/useContactActions';

const ClientContactCard = ({client: {phone, email, address}, onEdit}) => {
  const {callPhone, composeEmail, composeText, openDirections} =
    useContactActions();

  return (
    <SectionCard title="Contact" action={{label: 'Edit', onPress: onEdit}}>
      {phone !== '' && (
        <ListRow
          title={phone}
          trailing={
            <>
              <IconButton
                icon={MessageSquare}
                label="Send a text"
                color="link"
                onPress={() => composeText(phone)}
              />
              <IconButton
                icon={Phone}
                label="Call"
                color="link"
                onPress={() => callPhone(phone)}
              />
            </>
          }
        />
      )}
      {email === '' ? (
        <ListRow
          title="No email yet"
          subtitle="Add one to email quotes, invoices and reminders."
          onPress={onEdit}
        />
      ) : (
        <ListRow
          title={email}
          trailing={
            <IconButton
              icon={Mail}
              label="Write an email"
              color="link"
              onPress={() => composeEmail(email)}
            />
          }
        />
      )}
      {address !== '' && (
        <ListRow
          title={address}
          trailing={
            <IconButton
              icon={Navigation}
              label="Directions"
              color="link"
              onPress={() => openDirections(address)}
            />
          }
        />
      )}
    </SectionCard>
  );
};

export default ClientContactCard;
