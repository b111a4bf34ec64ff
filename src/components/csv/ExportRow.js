import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {ActionSheet, ListRow} from '~components/common';
import {useCsvExport} from '~hooks/csv/useCsvExport';

const ExportRow = ({table, icon, title, subtitle}) => {
  const {save, share} = useCsvExport({table, title});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = `Export ${title.toLowerCase()}`;
  const isPending = save.isPending || share.isPending;

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        subtitle={isPending ? 'Preparing the file…' : subtitle}
        disabled={isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        title={label}
        subtitle="A CSV file that opens in any spreadsheet"
        isVisible={isSheetOpen}
        actions={[
          {label: 'Save to this device', icon: Download, onPress: save.run},
          {label: 'Share', icon: Share, onPress: share.run},
        ]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

export default ExportRow;
