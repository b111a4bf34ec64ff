import CloudCheck from 'lucide-react-native/icons/cloud-check';
import {
  EmptyListPrompt,
  List,
  Screen,
  ScreenHeader,
  useConfirm,
} from '~components/common';
import FailedUploadCard from '~components/photos/FailedUploadCard';
import RejectedOpCard from '~components/sync/RejectedOpCard';
import {useFailedUploads} from '~hooks/media/useUploads';
import {useRejectedOps} from '~hooks/store/useRejectedOps';

const RejectedChangesScreen = ({navigation}) => {
  const {rejectedOps, retryOp, discardOp} = useRejectedOps();
  const failedUploads = useFailedUploads();
  const confirm = useConfirm();

  const confirmDiscard = async rejectedOp => {
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: 'What you typed is removed from this phone for good.',
      confirmLabel: 'Discard change',
      isDestructive: true,
    });
    if (isConfirmed) {
      discardOp(rejectedOp);
    }
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Changes not saved"
          subtitle="Kept on this phone until you decide"
          onBack={navigation.goBack}
        />
      }>
      <List
        data={[...rejectedOps, ...failedUploads]}
        renderItem={({item}) =>
          failedUploads.includes(item) ? (
            <FailedUploadCard upload={item} />
          ) : (
            <RejectedOpCard
              rejectedOp={item}
              onRetry={() => retryOp(item)}
              onDiscard={() => confirmDiscard(item)}
            />
          )
        }
        ListEmptyComponent={
          <EmptyListPrompt
            icon={CloudCheck}
            title="Nothing left to review"
            message="A change that can’t be saved shows up here."
          />
        }
      />
    </Screen>
  );
};

export default RejectedChangesScreen;
