import {useNavigation, useRoute} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import {
  EmptyListPrompt,
  FilterChips,
  List,
  Screen,
  ScreenHeader,
} from '~components/common';
import DocumentCard from '~components/documents/DocumentCard';

/**
 * The documents behind a figure. `groups` are `{value, label, subtitle,
 * documents}`. The route's `filter` param selects one, by default the first.
 */
const DocumentReport = ({kind, title, groups}) => {
  const navigation = useNavigation();
  const {params} = useRoute();
  const group = groups.find(({value}) => value === params?.filter) ?? groups[0];

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={title}
          subtitle={group.subtitle}
          onBack={navigation.goBack}
        />
      }>
      <List
        toolbar={
          <FilterChips
            options={groups.map(option => ({
              ...option,
              count: option.documents.length,
            }))}
            value={group.value}
            onChange={filter => navigation.setParams({filter})}
          />
        }
        data={group.documents}
        renderItem={({item}) => <DocumentCard kind={kind} document={item} />}
        ListEmptyComponent={
          <EmptyListPrompt
            icon={FileText}
            title={`No ${kind}s here`}
            message="Choose another group above."
          />
        }
      />
    </Screen>
  );
};

export default DocumentReport;
