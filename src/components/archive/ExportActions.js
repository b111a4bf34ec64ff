import Download from 'lucide-react-native/icons/download';
import Link from 'lucide-react-native/icons/link';
import {Button, Columns} from '~components/common';
import {useAdapters} from '~context/AdaptersContext';
import {getExportUrl} from '~domain/archive/jobs';
import {useArchiveFile} from '~hooks/archive/useArchiveFile';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';

const ExportActions = ({job}) => {
  const {config, sharing} = useAdapters();
  const offlineReason = useOfflineReason();
  const {download} = useArchiveFile(job);
  const {run: shareLink} = useAsyncAction(() =>
    sharing.shareLink({
      title: job.fileName,
      url: getExportUrl(config.serverUrl, job),
    }),
  );

  return (
    <Columns>
      <Button
        isCompact
        variant="outline"
        icon={Link}
        label="Share link"
        onPress={shareLink}
      />
      <Button
        isCompact
        icon={Download}
        label="Download"
        isPending={download.isPending}
        disabledReason={offlineReason}
        onPress={download.run}
      />
    </Columns>
  );
};

export default ExportActions;
