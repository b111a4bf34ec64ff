import FolderArchive from 'lucide-react-native/icons/folder-archive';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  IconButton,
  IconTile,
  ListRow,
  Text,
} from '~components/common';
import {formatFileSize} from '~domain/archive/formatFileSize';
import {formatExpiry} from '~domain/archive/jobs';
import {formatCount, joinDetails} from '~domain/text';
import {useArchiveJob} from '~hooks/archive/useArchiveJob';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useRecords} from '~hooks/store/useRecords';
import {useNow} from '~hooks/store/useTime';
import {SPACING} from '~theme';
import ExportActions from './ExportActions';
import JobProgress from './JobProgress';

const ExportCard = () => {
  const now = useNow();
  const itemCount = useRecords('archiveItems').length;
  const offlineReason = useOfflineReason();
  const {job, status, startJob} = useArchiveJob('export');
  const {run: startExport, isPending} = useAsyncAction(startJob);

  if (status === 'running' || isPending) {
    return (
      <Card style={styles.expandedCard}>
        <JobProgress
          job={status === 'running' ? job : null}
          icon={FolderArchive}
          title="Export All"
          hint="The link lasts 24 hours."
        />
      </Card>
    );
  }
  if (status === 'completed') {
    const contents = joinDetails(
      formatCount(job.fileCount, 'file'),
      formatFileSize(job.byteLength),
    );
    const newItemCount = itemCount - job.fileCount;
    return (
      <Card style={styles.expandedCard}>
        <ListRow
          leading={<IconTile icon={FolderArchive} tone="green" />}
          title="Your ZIP is ready"
          subtitle={`${contents}\nExpires ${formatExpiry(job, now)}`}
          trailing={
            <IconButton
              icon={RotateCw}
              label="Export again"
              color="link"
              onPress={startExport}
            />
          }
        />
        {newItemCount > 0 && (
          <Text variant="captionMedium" style={styles.hint}>
            Export again to add {formatCount(newItemCount, 'newer file')}
          </Text>
        )}
        <ExportActions job={job} />
      </Card>
    );
  }

  const hasFailed = status === 'failed';
  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          <IconTile icon={FolderArchive} tone={hasFailed ? 'red' : null} />
        }
        title={hasFailed ? 'The export didn’t finish' : 'Everything in one ZIP'}
        subtitle={
          offlineReason ??
          (hasFailed ? 'Your archive is safe.' : 'By year and month')
        }
        trailing={
          <Button
            isCompact
            label={hasFailed ? 'Retry' : 'Export All'}
            isDisabled={Boolean(offlineReason)}
            onPress={startExport}
          />
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.xs},
  expandedCard: {paddingTop: SPACING.xs},
  hint: {marginBottom: SPACING.sm},
});

export default ExportCard;
