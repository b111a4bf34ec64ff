import {ListRow, ProgressBar, Stack, Text} from '~components/common';
import {formatCount, joinDetails} from '~domain/text';

/** `job` has no `fileCount` until the server has listed its files. */
const JobProgress = ({job, icon, title, hint}) => {
  const {fileCount, writtenFileCount} = job ?? {};
  const progress = fileCount ? writtenFileCount / fileCount : 0;

  return (
    <Stack gap="xs">
      <ListRow
        icon={icon}
        title={title}
        subtitle={joinDetails(
          'Building your ZIP',
          fileCount &&
            `${writtenFileCount.toLocaleString('en-US')} of ${formatCount(fileCount, 'file')}`,
        )}
        value={`${Math.round(progress * 100)}%`}
      />
      <ProgressBar progress={progress} label={title} />
      <Text variant="small" color="textSecondary">
        You can leave this screen. {hint}
      </Text>
    </Stack>
  );
};

export default JobProgress;
